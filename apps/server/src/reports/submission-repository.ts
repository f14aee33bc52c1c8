import type { CreateIncidentResponse } from '@traffic/core/api/reports';
import type { Database } from '../database/database.ts';
import type { IncidentRow } from '../incidents/incident-table.ts';

type Outcome = CreateIncidentResponse['outcome'];

interface SubmissionKey {
  userId: string;
  idempotencyKey: string;
}

declare module '../database/database.ts' {
  interface Tables {
    reportSubmissions: SubmissionKey & { reportId: string; outcome: Outcome };
  }
}

export interface Submission {
  outcome: Outcome;
  report: IncidentRow;
}

export async function findSubmission(
  database: Database,
  key: SubmissionKey,
): Promise<Submission | undefined> {
  const row = await database
    .selectFrom('reportSubmissions')
    .innerJoin('incidents', 'incidents.id', 'reportId')
    .selectAll('incidents')
    .select('outcome')
    .where((builder) => builder.and(key))
    .executeTakeFirst();
  return row && { outcome: row.outcome, report: row };
}

export async function insertSubmission(
  transaction: Database,
  key: SubmissionKey,
  { outcome, report }: Submission,
): Promise<void> {
  await transaction
    .insertInto('reportSubmissions')
    .values({ ...key, outcome, reportId: report.id })
    .execute();
}
