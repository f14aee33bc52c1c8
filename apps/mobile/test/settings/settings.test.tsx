import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AboutScreen } from '../../src/features/about/about-screen';
import { DrivingNotices } from '../../src/features/driving/driving-notices';
import { SettingsScreen } from '../../src/features/settings/settings-screen';
import { advanceClock } from '../map/advance-clock';
import { createFakeLocation } from '../support/fake-location';
import { renderScreens } from '../support/render-screen';
import { createTestApplication } from '../support/test-application';

const pressControl = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

async function renderScreen(Component, overrides = {}) {
  const testApplication = await createTestApplication(overrides);
  await renderScreens(testApplication.application, { index: Component, about: AboutScreen });
  return testApplication;
}

beforeEach(() => jest.useFakeTimers());

describe('Settings', () => {
  test('changes apply to the voice test at once, and are stored', async () => {
    const { adapters } = await renderScreen(SettingsScreen);
    await fireEvent(screen.getByLabelText('My road only'), 'valueChange', false);
    await fireEvent(screen.getByLabelText('Voice volume'), 'valueChange', 40);
    await pressControl('radio', 'Scooter');
    await pressControl('radio', '繁體中文');
    await pressControl('button', '試聽語音');

    const expected = { text: '語音測試。前方事故，300公尺。', language: 'zh-TW', volume: 0.4 };
    expect(adapters.speech.speak).toHaveBeenCalledWith(expected);
    expect(JSON.parse(adapters.storage.values.get('settings'))).toMatchObject({
      version: 1,
      state: { myRoadOnly: false, vehicleType: 'scooter', language: 'zh-TW', voiceVolume: 0.4 },
    });
  });

  test('alert distances stay in descending order, and the last one cannot be removed', async () => {
    const { settings } = (await renderScreen(SettingsScreen)).application;
    await pressControl('checkbox', '500 m');
    expect(settings.getState().alertDistancesM).toEqual([1000, 500, 300]);
    for (const name of ['1.0 km', '500 m', '300 m']) await pressControl('checkbox', name);
    expect(settings.getState().alertDistancesM).toEqual([300]);
    expect(screen.getByText('Keep at least one alert distance.')).toBeOnTheScreen();
  });

  test('About has the terms, the contact address and the data credits', async () => {
    await renderScreen(SettingsScreen);
    await pressControl('button', /^About/);
    for (const text of ['Terms of use', 'support@example.com', '© OpenStreetMap contributors']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });
});

describe("notices about the device's settings", () => {
  test.each([
    [{ permission: 'denied' }, /Location is not allowed/],
    [{ areServicesEnabled: false }, /Location services are off/],
    [{ isPrecise: false }, /precise location/],
    [{ permission: 'foreground' }, /Alerts stop when you leave/],
  ])('%j is explained, with a link to the system settings', async (access, expectedText) => {
    const { application, adapters } = await renderScreen(DrivingNotices, {
      location: createFakeLocation(access),
    });
    await act(() => application.driving.startSession());
    expect(screen.getByText(expectedText)).toBeVisible();
    await pressControl('button', 'Settings');
    expect(adapters.openSystemSettings).toHaveBeenCalled();
  });

  test('a charger is recommended only below 20% and while not charging', async () => {
    const { adapters } = await renderScreen(DrivingNotices);
    for (const [level, isCharging, expectedCount] of [
      [0.2, false, 0],
      [0.19, false, 1],
      [0.19, true, 0],
    ]) {
      adapters.battery.getStatus.mockResolvedValue({ level, isCharging });
      await advanceClock(adapters, 11_000);
      expect(screen.queryAllByText(/car charger/)).toHaveLength(expectedCount);
    }
  });

  test('a missing voice for the chosen language is reported', async () => {
    const { application, adapters } = await renderScreen(DrivingNotices);
    adapters.speech.hasVoice.mockResolvedValue(false);
    await act(async () => application.settings.setState({ language: 'zh-TW' }));
    expect(screen.getByText(/沒有中文語音/)).toBeVisible();
  });
});
