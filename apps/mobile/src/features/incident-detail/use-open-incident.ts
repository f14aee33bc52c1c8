import { useRouter } from 'expo-router';

export function useOpenIncident(): (incidentId: string) => void {
  const router = useRouter();
  return (id) => router.navigate({ pathname: '/incident/[id]', params: { id } });
}
