import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { ErrorBoundary, RootLayout } from '../../src/features/navigation/root-layout';
import { renderScreens } from '../support/render-screen';
import { createTestApplication } from '../support/test-application';

/** The route `failingName` throws until `repairRoute` is called. */
async function renderFailingRoute(failingName: string | null, settings = {}) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { application } = await createTestApplication({}, settings);
  const createRoute =
    (name: string, element = <Text>{name}</Text>) =>
    () => {
      if (name === failingName) throw new Error(`Route ${name} failed to render.`);
      return element;
    };
  await renderScreens(application, {
    _layout: { default: createRoute('_layout', <RootLayout />), ErrorBoundary },
    index: createRoute('index'),
    profile: createRoute('profile'),
  });
  return { application, repairRoute: () => (failingName = null) };
}

const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));

afterEach(() => jest.restoreAllMocks());

test('a screen that throws again on a retry leads back to the map', async () => {
  await renderFailingRoute('profile');
  await act(() => router.push('/profile'));
  await pressButton('Try again');
  expect(screen.getByText('This screen stopped working')).toBeVisible();

  await pressButton('Open the map');
  expect(screen).toHavePathname('/');
  expect(screen.getByText('index')).toBeVisible();
});

test('a driving session can be stopped after the map throws', async () => {
  const { application, repairRoute } = await renderFailingRoute('index');
  await act(() => application.driving.startSession());
  await pressButton('Stop driving');
  expect(application.driving.store.getState().isSessionActive).toBe(false);

  repairRoute();
  await pressButton('Try again');
  expect(screen.getByText('index')).toBeVisible();
});

test('an error in the root layout is shown in the chosen language, and can be retried', async () => {
  const { repairRoute } = await renderFailingRoute('_layout', { language: 'zh-TW' });
  expect(screen.getByText('畫面發生錯誤')).toBeVisible();

  repairRoute();
  await pressButton('再試一次');
  expect(await screen.findByText('index')).toBeVisible();
});
