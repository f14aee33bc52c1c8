import { expect } from '@playwright/test';
import { startAccidentApproach } from '../support/accident-approach.ts';
import { test } from '../support/fixtures.ts';

for (const { settings, expectedTexts } of [
  {
    settings: { myRoadOnly: true, language: 'zh-TW' },
    expectedTexts: ['前方事故，1公里', '前方事故，300公尺'],
  },
  {
    settings: { myRoadOnly: false, language: 'en' },
    expectedTexts: ['Accident ahead, 1 kilometre', 'Accident ahead, 300 metres'],
  },
]) {
  test(`acceptance 4: exactly two announcements state the distance, with myRoadOnly ${settings.myRoadOnly}`, async ({
    server,
    openPhone,
  }) => {
    const { phone, driveToDistance } = await startAccidentApproach({ server, openPhone }, settings);
    const expected = expectedTexts.map((text) => expect.stringContaining(text));
    await driveToDistance(1150);
    expect(await phone.getTranscript()).toEqual([]);
    await driveToDistance(480);
    expect(await phone.getTranscript()).toEqual(expected.slice(0, 1));
    await driveToDistance(-130);
    expect(await phone.getTranscript()).toEqual(expected);
  });
}
