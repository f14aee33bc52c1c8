import { createNativeLocationProvider } from '../../src/platform/location/native-location';
import { nativeState } from '../driving/fake-native-modules';

jest.mock('expo-task-manager', () => require('../driving/fake-native-modules').taskManager);
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  ...require('../driving/fake-native-modules').iosLocation,
}));
jest.mock('expo-location/next', () => require('../driving/fake-native-modules').androidLocation);

test('stop leaves no task, service or unfinished event, and is safe to repeat', async () => {
  const { backgroundUpdates } = createNativeLocationProvider();
  const handleDelivery = jest.fn(async () => {});
  backgroundUpdates.defineTask(handleDelivery);
  await backgroundUpdates.start({ title: 'Title', body: 'Body' });
  const executeTask = nativeState.taskExecutors.get(nativeState.registeredTaskName);
  const onFinished = jest.fn();
  executeTask({ data: null, error: { message: 'Location unknown' } }).then(onFinished);

  await backgroundUpdates.stop();
  await backgroundUpdates.stop();
  expect(handleDelivery).toHaveBeenCalledWith([]);
  expect(onFinished).toHaveBeenCalled();
  expect(nativeState).toMatchObject({ registeredTaskName: null, serviceNotifications: [] });
});
