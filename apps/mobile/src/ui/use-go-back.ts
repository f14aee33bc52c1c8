import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that pops the screen, or opens the map when a deep link left no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [router]);
}
