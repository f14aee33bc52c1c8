import {
  Redirect,
  Stack,
  useLocalSearchParams,
  usePathname,
  useRouter,
  type Href,
} from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useSettings } from '../settings/use-settings';
import { ScreenErrorBoundary } from './crash-screen';

/** Every other route, including any added later, requires the accepted disclaimer. */
const UNGUARDED_ROUTE_PATTERN = /^(onboarding|about)(\/|$)/;

function OnboardingRedirect({ onRedirect }: { onRedirect: (href: Href) => void }): ReactNode {
  const pathname = usePathname();
  const params = useLocalSearchParams();
  useEffect(() => {
    const isDeepLink = pathname !== '/' && !UNGUARDED_ROUTE_PATTERN.test(pathname.slice(1));
    if (isDeepLink) onRedirect({ pathname, params });
  }, [onRedirect, pathname, params]);
  return <Redirect href="/onboarding" />;
}

/** Sends a new user to Onboarding, and opens the link that launched the app afterwards. */
export function GuardedStack(): ReactNode {
  const { disclaimerAccepted } = useSettings();
  const router = useRouter();
  const pathname = usePathname();
  const deferredHref = useRef<Href>(null);

  useEffect(() => {
    if (!disclaimerAccepted || pathname !== '/' || deferredHref.current === null) return;
    router.push(deferredHref.current);
    deferredHref.current = null;
  }, [disclaimerAccepted, pathname, router]);

  return (
    <Stack
      screenOptions={{ headerShown: false }}
      unstable_screenErrorBoundary={ScreenErrorBoundary}
      screenLayout={({ route, children }) =>
        disclaimerAccepted || UNGUARDED_ROUTE_PATTERN.test(route.name) ? (
          children
        ) : (
          <OnboardingRedirect onRedirect={(href) => (deferredHref.current = href)} />
        )
      }
    />
  );
}
