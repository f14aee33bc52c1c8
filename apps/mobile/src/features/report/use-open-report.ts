import { useRouter } from 'expo-router';

/** The Report screen asks for a sign-in itself, after it has captured the position. */
export function useOpenReport(): () => void {
  const router = useRouter();
  return () => router.navigate('/report');
}
