import { z } from 'zod';
import { CommandError } from './run-command.ts';

const DATABASE_URL_ERROR = 'expected postgres://USER:PASSWORD@HOST:5432/DATABASE';

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string(DATABASE_URL_ERROR)
    .regex(/^postgres(ql)?:\/\//, DATABASE_URL_ERROR)
    .describe('`postgres://USER:PASSWORD@HOST:5432/DATABASE`, on a server with PostGIS'),
});

/** An empty variable counts as unset. The error names each invalid variable, never its value. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv = process.env,
): z.infer<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} is ${environment[name] ? 'invalid' : 'not set'}: ${message}`;
  });
  throw new CommandError(lines.join('\n'));
}

export function readDatabaseUrl(): string {
  return parseEnvironment(databaseEnvironmentSchema).DATABASE_URL;
}
