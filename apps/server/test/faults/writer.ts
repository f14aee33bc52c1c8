/** Sends writes as the offline queue does, repeating each until a node answers, and checks them. */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { INCIDENT_KINDS } from '@traffic/core/api/incident';
import { generatePosition } from '../../../../bench/fanout/workload.ts';
import { createPhotoBase64 } from '../photos/test-images.ts';

const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_DELAY_MS = 100;
const WRITE_TIMEOUT_MS = 180_000;

const photoBase64 = await createPhotoBase64();

export function createWriter({ database, users, subscribedUsers, random, pickOrigin }) {
  const { getFraction, pickItem } = random;
  const reports = [];
  /** For each acknowledged write, a function that counts its stored copies. */
  const copyCounters: (() => Promise<number>)[] = [];
  const counts = { retryCount: 0, refusalCount: 0, internalErrorCount: 0 };

  /** Returns the response body, or null for a refusal such as a rate limit. */
  async function sendRequest(user, method: string, path: string, body?: object) {
    const deadline = AbortSignal.timeout(WRITE_TIMEOUT_MS);
    for (; !deadline.aborted; counts.retryCount++) {
      try {
        const response = await fetch(pickOrigin() + path, {
          method,
          headers: {
            authorization: `Bearer ${user.token}`,
            ...(body && { 'content-type': 'application/json' }),
          },
          body: JSON.stringify(body),
          signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
        });
        const responseBody = await response.json();
        if (response.ok) return responseBody;
        if (response.status === 500) counts.internalErrorCount++;
        if (response.status < 500) {
          counts.refusalCount++;
          return null;
        }
      } catch {
        // The node may or may not have committed the write.
      }
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`${method} ${path} was not answered within ${WRITE_TIMEOUT_MS} ms`);
  }

  async function countRows(table: string, values: object) {
    const query = database.selectFrom(table).select('id');
    return (await query.where((builder) => builder.and(values)).execute()).length;
  }

  async function postReport(hasPhoto: boolean) {
    const user = pickItem(users);
    const body = {
      ...generatePosition(random),
      idempotencyKey: randomUUID(),
      kind: pickItem(INCIDENT_KINDS),
      note: `Report ${randomUUID().replace(/\d/g, (digit) => 'ghjkmnpqrt'[digit])}`,
      photoBase64: hasPhoto ? photoBase64 : null,
    };
    const response = await sendRequest(user, 'POST', '/v1/incidents', body);
    if (response === null) return;
    // As after a lost response. Another position keeps the merge rule from hiding a duplicate.
    if (getFraction() < 0.2) {
      await sendRequest(user, 'POST', '/v1/incidents', { ...body, ...generatePosition(random) });
    }
    if (response.outcome === 'duplicate') return;
    copyCounters.push(() => countRows('incidents', { authorId: user.id, text: body.note }));
    if (response.outcome === 'created') reports.push({ id: response.reportId, authorId: user.id });
    if (!hasPhoto) return;
    copyCounters.push(async () => {
      const { photoPath } = await sendRequest(user, 'GET', `/v1/incidents/${response.reportId}`);
      return Number(photoPath !== null && (await fetch(pickOrigin() + photoPath)).ok);
    });
  }

  async function postAndChangeReport(method: string, body: object | undefined, expectedValues) {
    const user = pickItem(users);
    const draft = { ...generatePosition(random), idempotencyKey: randomUUID(), kind: 'accident' };
    const response = await sendRequest(user, 'POST', '/v1/incidents', draft);
    if (response?.outcome !== 'created') return;
    const id = response.reportId;
    if (!(await sendRequest(user, method, `/v1/incidents/${id}`, body))) return;
    copyCounters.push(() => countRows('incidents', { id, ...expectedValues }));
  }

  async function thankReport() {
    const [user, report] = [pickItem(users), pickItem(reports)];
    const path = `/v1/incidents/${report?.id}/votes`;
    if (!report || !(await sendRequest(user, 'POST', path, { type: 'thank' }))) return;
    copyCounters.push(async () => {
      const { incident } = (await sendRequest(user, 'GET', `/v1/incidents/${report.id}`)) ?? {};
      const rowCount = await countRows('votes', { incidentId: report.id });
      const counterExcess = (incident?.thankCount ?? rowCount) - rowCount;
      return (await countRows('votes', { incidentId: report.id, userId: user.id })) + counterExcess;
    });
  }

  async function blockPoster() {
    const [user, report] = [pickItem(subscribedUsers), pickItem(reports)];
    if (!report || !(await sendRequest(user, 'POST', `/v1/incidents/${report.id}/block`))) return;
    copyCounters.push(() =>
      countRows('blocks', { blockerId: user.id, blockedId: report.authorId }),
    );
  }

  const writes = [
    () => postReport(false),
    () => postReport(false),
    () => postAndChangeReport('PATCH', { note: 'Edited' }, { text: 'Edited' }),
    () => postAndChangeReport('DELETE', undefined, { status: 'removed' }),
    thankReport,
    thankReport,
    () => (getFraction() < 0.3 ? blockPoster() : thankReport()),
  ];

  return {
    sendRandomWrite: () => pickItem(writes)(),
    postPhotoReport: () => postReport(true),
    requestEmailCode() {
      const body = { email: `${randomUUID()}@example.com`, language: 'en' };
      return sendRequest(users[0], 'POST', '/v1/auth/email-codes', body);
    },
    async verifyWrites() {
      const copyCounts = await Array.fromAsync(copyCounters, (countCopies) => countCopies());
      return {
        writeCount: copyCounts.length,
        lostWriteCount: copyCounts.filter((copyCount) => copyCount < 1).length,
        duplicatedWriteCount: copyCounts.filter((copyCount) => copyCount > 1).length,
        ...counts,
      };
    },
  };
}
