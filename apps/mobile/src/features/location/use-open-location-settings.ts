import { useRouter } from 'expo-router';
import { useApplication } from '../../application/application-provider';

/** A page cannot open the browser's site settings, so there the Settings screen explains them. */
export function useOpenLocationSettings(): () => void {
  const { openSystemSettings } = useApplication();
  const router = useRouter();
  return () => (openSystemSettings ? void openSystemSettings() : router.push('/settings'));
}
