import { idParamsSchema } from '@traffic/core/api/endpoint';
import { photoQuerySchema } from '@traffic/core/api/reports';
import type { HttpServer } from '../http/http-server.ts';
import type { PhotoService } from './photo-service.ts';

export function addPhotoRoutes(http: HttpServer, photos: PhotoService): void {
  const schema = {
    operationId: 'getPhoto',
    summary: 'Get the JPEG photo of a report. One that is not public needs its signed path',
    params: idParamsSchema,
    querystring: photoQuerySchema,
  };
  http.get('/v1/photos/:id', { schema }, async ({ params, query }, reply) => {
    const jpeg = await photos.readPhoto(params.id, query.signature);
    return reply
      .headers({
        'content-type': 'image/jpeg',
        // A shared cache would keep serving the photo after its report is hidden or removed.
        'cache-control': 'private, max-age=60',
      })
      .send(jpeg);
  });
}
