import { createToastStore } from '../../src/ui/toast-store';

test('replaces a confirmation, keeps an error, and shows a repeated error once', () => {
  const store = createToastStore();
  store.showToast('Saved', 'success');
  store.showToast('Refused', 'error');
  store.showToast('Refused', 'error');
  store.showToast('Sent', 'success');

  expect(store.getState().toasts.map(({ message }) => message)).toEqual(['Refused', 'Sent']);
});
