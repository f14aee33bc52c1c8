import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE dataset_conditions (
      dataset_version bigint PRIMARY KEY REFERENCES datasets ON DELETE CASCADE,
      cameras json NOT NULL,
      sections json NOT NULL,
      routes json NOT NULL
    );

    -- One row, which each poll replaces.
    CREATE TABLE section_speeds (
      polled_at timestamptz NOT NULL,
      measured_at timestamptz NOT NULL,
      speeds_kmh jsonb NOT NULL
    );
    INSERT INTO section_speeds VALUES ('epoch', 'epoch', '{}');
  `.execute(database);
}
