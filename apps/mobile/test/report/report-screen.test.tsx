import { ApiError } from '@traffic/core/api/errors';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ReportScreen } from '../../src/features/report/report-screen';
import type { CapturedPhoto } from '../../src/platform/camera/camera';
import {
  advanceTime,
  completeSignIn,
  createCommunityApplication,
  enterText,
  pressButton,
  renderCommunityScreens,
  type CommunityOptions,
} from '../community/community-application';
import { acceptReports } from '../community/report-fixtures';
import { createFakeLocation } from '../support/fake-location';

async function openReport({
  hasFix = true,
  ...options
}: CommunityOptions & { hasFix?: boolean } = {}) {
  const { application, adapters, server } = await createCommunityApplication(options);
  const motion = { speedMps: 10, heading: 0, accuracyM: 5 };
  const emitFix = (lat: number) =>
    act(() => adapters.location.emitFix({ lat, lon: 121.5, timeMs: Date.now(), ...motion }));
  await renderCommunityScreens(application, { report: ReportScreen, settings: () => null });
  if (hasFix) await emitFix(25);
  await act(() => router.push('/report'));
  await advanceTime();
  return { adapters, server, emitFix, post: acceptReports(server) };
}

const selectKind = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));

test('after the countdown, one tap sends the position captured when the screen opened', async () => {
  const { post, emitFix } = await openReport();
  await advanceTime(2000);
  await emitFix(25.0002);
  await selectKind('Accident');
  await advanceTime(4900);
  expect(screen.getByTestId('countdown')).toHaveTextContent('1');
  expect(post).not.toHaveBeenCalled();

  await advanceTime(100);
  await advanceTime();
  expect(post.mock.calls).toMatchObject([[{ body: { kind: 'accident', lat: 25, heading: 0 } }]]);
  expect(post.mock.calls[0]![0].body.ageMs).toBeCloseTo(7000, -2);
  expect(screen.queryByTestId('report-screen')).toBeNull();
  expect(screen.getByTestId('toast')).toHaveTextContent('Report sent. Thank you!');
});

test.each(['Cancel', 'Back'])('%s stops the countdown', async (label) => {
  const { post } = await openReport();
  await selectKind('Accident');
  await pressButton(label);
  await advanceTime(10_000);
  await advanceTime();
  expect(post).not.toHaveBeenCalled();
});

test('switching to another app sends at once', async () => {
  const { post, adapters } = await openReport();
  await selectKind('Accident');
  await act(() => adapters.appState.setForeground(false));
  await advanceTime();
  expect(post).toHaveBeenCalledTimes(1);
});

test('the countdown pauses for the camera, then sends the compressed photo', async () => {
  const capture = Promise.withResolvers<CapturedPhoto>();
  const camera = { isPermissionDenied: async () => false, takePhoto: () => capture.promise };
  const { post } = await openReport({ adapters: { camera } });
  await selectKind('Congestion');
  await pressButton('Photo');
  await advanceTime(10_000);
  capture.resolve({ uri: 'file:///camera.jpg', width: 4032, height: 3024 });
  await advanceTime();
  expect(post).not.toHaveBeenCalled();

  await advanceTime(5000);
  await advanceTime();
  const photoBase64 = btoa('file:///cache/compressed.jpg');
  expect(post.mock.calls).toMatchObject([[{ body: { kind: 'congestion', photoBase64 } }]]);
  expect(screen.queryByTestId('report-screen')).toBeNull();
});

test('a note pauses the countdown, and survives a refusal and an attempt to leave', async () => {
  const { post } = await openReport();
  await selectKind('Roadworks');
  await pressButton('Note');
  await enterText('Note (optional)', '🚧'.repeat(141));
  await pressButton('Send');
  expect(screen.getByRole('alert')).toHaveTextContent('Keep the note to 140 characters.');
  await enterText('Note (optional)', '🚧'.repeat(140));
  await advanceTime(10_000);
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(post).not.toHaveBeenCalled();

  post.mockRejectedValueOnce(new ApiError('content_not_allowed', 'Filtered.') as never);
  await pressButton('Send');
  await advanceTime(10_000);
  expect(screen.getByRole('alert')).toHaveTextContent(/wording isn’t allowed/);
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('🚧'.repeat(140));

  await enterText('Note (optional)', ' 外側車道 ');
  await pressButton('Send');
  expect(post.mock.calls).toMatchObject([[{}], [{ body: { note: '外側車道' } }]]);
  expect(screen.queryByTestId('report-screen')).toBeNull();
});

test('a denied camera disables the photo button with a hint', async () => {
  const camera = { isPermissionDenied: jest.fn(async () => false), takePhoto: async () => null };
  const { adapters } = await openReport({ adapters: { camera } });
  camera.isPermissionDenied.mockResolvedValue(true);
  await pressButton('Photo');

  expect(screen.getByRole('button', { name: 'Photo' })).toBeDisabled();
  expect(screen.getByText('Allow the camera in Settings to add a photo.')).toBeVisible();
  await pressButton('Settings');
  expect(adapters.openSystemSettings).toHaveBeenCalled();
});

test('without a location fix it says so, and continues when one arrives', async () => {
  const { emitFix } = await openReport({ hasFix: false });
  expect(screen.getByText('Finding your position')).toBeVisible();
  await emitFix(25);
  await advanceTime(1000);
  expect(screen.getAllByRole('radio')).toHaveLength(6);
});

test('a browser that denies location leads to Settings, because it shows no second prompt', async () => {
  const location = createFakeLocation({ permission: 'denied' });
  await openReport({ hasFix: false, adapters: { location, openSystemSettings: null } });
  await pressButton('Open Settings');
  expect(screen).toHavePathname('/settings');
});

test('a signed-out user signs in, then reports the position captured before the sign-in', async () => {
  const { post, server, emitFix } = await openReport({ isSignedIn: false });
  await advanceTime(3000);
  await emitFix(25.0003);
  await completeSignIn(server);
  await selectKind('Accident');
  await pressButton('Send now');
  expect(post.mock.calls).toMatchObject([[{ token: 'token-a', body: { lat: 25 } }]]);
});
