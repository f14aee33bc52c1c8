/** The OpenAPI document, generated from the zod schemas of the routes. */
import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@traffic/core/api/errors';
import { locatedIncidentSchema, textOnlyIncidentSchema } from '@traffic/core/api/incident';
import type { FastifyInstance } from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

export async function registerOpenApi(http: FastifyInstance): Promise<void> {
  const schemaRegistry = z
    .registry<{ id?: string }>()
    .add(errorResponseSchema, { id: 'Error' })
    .add(locatedIncidentSchema, { id: 'LocatedIncident' })
    .add(textOnlyIncidentSchema, { id: 'TextOnlyIncident' });
  const transformRoute = createJsonSchemaTransform({ schemaRegistry });

  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Traffic Alert API', version: '1' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const response = { ...(route.schema?.response as object), default: errorResponseSchema };
      return transformRoute({ ...route, schema: { ...route.schema, response } });
    },
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
  http.get('/v1/openapi.json', { schema: { hide: true } }, () => http.swagger());
}
