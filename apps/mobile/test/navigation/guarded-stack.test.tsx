import { router, useLocalSearchParams } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { GuardedStack } from '../../src/features/navigation/guarded-stack';
import { renderScreens } from '../support/render-screen';
import { createTestApplication } from '../support/test-application';

test('renders no deep link before the disclaimer, and opens it after Onboarding', async () => {
  const { application } = await createTestApplication({}, { disclaimerAccepted: false });
  const RedeemScreen = jest.fn(() => <Text>Code {useLocalSearchParams().code}</Text>);
  const routes = {
    _layout: GuardedStack,
    index: () => <Text>Map</Text>,
    onboarding: () => <Text>Onboarding</Text>,
    redeem: RedeemScreen,
  };
  await renderScreens(application, routes, '/redeem?code=AB12CD');
  expect(await screen.findByText('Onboarding')).toBeVisible();
  expect(RedeemScreen).not.toHaveBeenCalled();

  await act(() => application.settings.setState({ disclaimerAccepted: true }));
  await act(() => router.replace('/'));
  expect(await screen.findByText('Code AB12CD')).toBeVisible();

  await act(() => router.back());
  expect(await screen.findByText('Map')).toBeVisible();
});
