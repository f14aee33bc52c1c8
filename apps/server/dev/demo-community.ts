/** Seeds accounts, reports and a hidden report through the real API. */
import sharp from 'sharp';
import { placeMilepost } from '../src/roads/route-placement.ts';
import type { ServerContext } from '../src/server-context.ts';
import { createApiUser } from './api-user.ts';
import { getCityPosition } from './demo/city-grid.ts';

export const DEMO_EMAILS = { driver: 'driver@example.com', moderator: 'moderator@example.com' };

const FLAG_REASONS = ['false', 'false', 'offensive', 'false', 'duplicate'] as const;
const ROAD_PICTURE = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="500">
  <path fill="#BBD3E0" d="M0 0h800v500H0z"/><path fill="#7C9A74" d="M0 230l170-90 150 70 220-100 260 120v270H0z"/>
  <path fill="#4A4F53" d="M370 240h60l330 260H40z"/>
  <path stroke="#FFF" stroke-width="6" stroke-dasharray="30 24" d="M400 250v250"/>
  <path fill="#F26A00" d="M510 330h16l26 100h14v12h-96v-12h14z"/><path fill="#FFF" d="M500 370h36l6 22h-48z"/>
</svg>`;

export async function seedAccounts(server: ServerContext, authSecret: string): Promise<void> {
  for (const role of ['driver', 'moderator'] as const) {
    await createApiUser(server, { authSecret, email: DEMO_EMAILS[role], role });
  }
}

/** Adds reports only when those of an earlier run have ended. */
export async function seedReports(server: ServerContext, authSecret: string): Promise<void> {
  const { database } = server;
  // New accounts, because a moderator may have suspended the previous ones.
  const createNewDriver = (name: string) =>
    createApiUser(server, {
      authSecret,
      email: `${name}-${server.clock.now()}@example.com`,
      role: 'driver',
    });
  const statusRows = await database
    .selectFrom('incidents')
    .select('status')
    .distinct()
    .where('source', '=', 'community')
    .where('expiresAt', '>', new Date(server.clock.now()))
    .execute();
  const photoBase64 = (await sharp(Buffer.from(ROAD_PICTURE)).jpeg().toBuffer()).toString('base64');

  if (!statusRows.some(({ status }) => status === 'active')) {
    const reporter = await createNewDriver('reporter');
    const route = await database
      .selectFrom('roadRoutes')
      .select('carriageways')
      .where('name', '=', '國道1號')
      .executeTakeFirst();
    for (const { km, ...report } of [
      { km: 25.9, kind: 'safety', note: '示範資料：外側車道有三角錐', photoBase64 },
      { km: 33, kind: 'speed_enforcement', note: '示範資料：天橋上' },
    ] as const) {
      const placement = route && placeMilepost(route.carriageways[0], km);
      if (placement) await reporter.postReport({ ...placement, ...report });
    }
  }

  if (!statusRows.some(({ status }) => status === 'hidden')) {
    const { reportId } = await (
      await createNewDriver('flagged-reporter')
    ).postReport({
      ...getCityPosition(200, 500),
      kind: 'roadworks',
      note: '示範資料：整條路都不能走',
      photoBase64,
    });
    for (const [index, reason] of FLAG_REASONS.entries()) {
      await (await createNewDriver(`voter${index}`)).castVote(reportId, { type: 'flag', reason });
    }
  }
}
