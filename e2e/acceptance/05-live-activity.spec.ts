import { expect } from '@playwright/test';
import { startAccidentApproach } from '../support/accident-approach.ts';
import { test } from '../support/fixtures.ts';

for (const myRoadOnly of [true, false]) {
  test(`acceptance 5: in the background, the Live Activity shows the kind and a decreasing distance, with myRoadOnly ${myRoadOnly}`, async ({
    server,
    openPhone,
  }) => {
    const { phone, driveToDistance } = await startAccidentApproach(
      { server, openPhone },
      { myRoadOnly },
    );
    await phone.page.getByRole('button', { name: 'Start driving' }).click();
    await expect.poll(phone.getLiveActivity).not.toBeNull();
    await phone.setBackground(true);

    for (const distanceM of [900, 670, 440]) {
      await driveToDistance(distanceM);
      const { distance, ...content } = await phone.getLiveActivity();
      expect(content).toMatchObject({
        kind: 'accident',
        subtitle: expect.stringContaining('Freeway 1'),
      });
      expect(distance.unit).toBe('m');
      // The Live Activity updates every 50 m.
      expect(Math.abs(Number(distance.value) - distanceM)).toBeLessThanOrEqual(60);
    }

    await phone.setBackground(false);
    await phone.page.getByRole('button', { name: 'Stop driving' }).click();
    await expect.poll(phone.getLiveActivity).toBeNull();
  });
}
