import { act, fireEvent, screen } from 'expo-router/testing-library';
import { OnboardingScreen } from '../../src/features/onboarding/onboarding-screen';
import { createFakeLocation } from '../support/fake-location';
import { renderScreens } from '../support/render-screen';
import { createTestApplication } from '../support/test-application';

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

test.each([
  [true, ['foreground', 'always', 'notifications']],
  [false, ['foreground', 'notifications']],
])(
  'prompts follow "I understand" in order, with isGranted %s',
  async (isGranted, expectedPrompts) => {
    const location = createFakeLocation({ permission: 'undetermined' });
    const { application, adapters } = await createTestApplication(
      { location },
      { disclaimerAccepted: false },
    );
    const prompts = [];
    location.requestPermission.mockImplementation(async (scope) => {
      prompts.push(scope);
      location.access.permission = isGranted ? scope : 'denied';
    });
    adapters.localNotifier.requestPermission.mockImplementation(async () =>
      prompts.push('notifications'),
    );
    await renderScreens(
      application,
      { index: () => null, onboarding: OnboardingScreen },
      '/onboarding',
    );

    expect(screen.getByText(/for reference only/)).toBeVisible();
    await pressButton('Next');
    expect(screen.getByText(/car charger/)).toBeVisible();
    await pressButton('Next');
    await act(() => application.driving.startSession());
    expect(prompts).toEqual([]);
    expect(location.getAccess).not.toHaveBeenCalled();
    expect(location.watchFixes).not.toHaveBeenCalled();

    await pressButton('I understand');
    expect(prompts).toEqual(expectedPrompts);
    expect(screen.queryByTestId('onboarding-screen')).toBeNull();
  },
);
