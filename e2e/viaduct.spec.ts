import { expect } from '@playwright/test';
import { getDemoPose } from '../apps/server/dev/demo/demo-routes.ts';
import { driveRoute } from './support/drive.ts';
import { test } from './support/fixtures.ts';

const STREET = { route: '台4線', direction: 'east', speedKmh: 50 } as const;

test('under a viaduct, the accident above is silent and the one on the street is announced', async ({
  server,
  openPhone,
}) => {
  const poster = await server.createUser('poster@example.com');
  const above = await poster.postReport({
    kind: 'accident',
    ...getDemoPose('台64線', 'east', 1.9),
  });
  const below = await poster.postReport({ kind: 'accident', ...getDemoPose('台4線', 'east', 2.3) });
  expect([above, below].map(({ incident }) => incident.roadName)).toEqual([
    '台64線',
    '台4線中山路',
  ]);

  const phone = await openPhone({
    settings: { language: 'zh-TW' },
    fix: { ...getDemoPose('台4線', 'east', 1.15), speedKmh: STREET.speedKmh },
  });
  await expect(phone.page.getByTestId('current-road')).toContainText('台4線');
  await driveRoute(phone, { ...STREET, startKm: 1.15, endKm: 2.1 });
  expect(await phone.getTranscript()).toEqual([
    expect.stringContaining('前方事故，1公里，台四線中山路東向'),
    '前方事故，300公尺，台四線中山路東向',
  ]);
});
