import { usePathname, useRouter, type ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslations } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { DrivingFontScaleLimit } from '../../ui/font-scale-limit';
import { Screen } from '../../ui/screen';
import { ErrorState } from '../../ui/states';
import { DrivingControls } from '../map/driving-controls';
import { translations } from './translations';

export function CrashScreen({
  retry,
  footer,
}: ErrorBoundaryProps & { footer?: ReactNode }): ReactNode {
  const t = useTranslations(translations);
  return (
    <Screen footer={footer}>
      <ErrorState
        icon={CircleAlert}
        title={t('crashed')}
        message={t('crashedMessage')}
        onRetry={() => void retry()}
      />
    </Screen>
  );
}

/**
 * Replaces only the screen that threw, so that an error that recurs does not block navigation.
 * A driving session outlives the map, so its controls must too.
 */
export function ScreenErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  const t = useTranslations(translations);
  const router = useRouter();
  const footer =
    usePathname() === '/' ? (
      <DrivingFontScaleLimit>
        <DrivingControls />
      </DrivingFontScaleLimit>
    ) : (
      <Button label={t('openMap')} variant="secondary" onPress={() => router.dismissTo('/')} />
    );
  return <CrashScreen {...props} footer={footer} />;
}
