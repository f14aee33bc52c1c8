import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useApplication } from '../../application/application-provider';

/** Opens the incident that a tapped notification is about. */
export function useNotificationTaps(): void {
  const { push } = useApplication().community;
  const router = useRouter();
  useEffect(
    () =>
      push?.watchOpenedIncidents((id) =>
        router.push({ pathname: '/incident/[id]', params: { id } }),
      ),
    [push, router],
  );
}
