import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { SignInFlow } from '../account/sign-in-screen';
import { useProfile } from '../account/use-profile';
import { useOpenLocationSettings } from '../location/use-open-location-settings';
import { ReportForm } from './report-form';
import type { PositionProblem } from './report-position';
import { translations } from './translations';
import { useReportPosition } from './use-report-position';

function PositionProblemScreen({ problem }: { problem: PositionProblem }): ReactNode {
  const t = useTranslations(translations);
  const { location } = useApplication();
  const openSettings = useOpenLocationSettings();
  const permission = useStore(location.store, (state) => state.access.permission);

  function getAction() {
    if (problem === 'locating' || problem === 'outsideTaiwan') return undefined;
    return permission === 'undetermined'
      ? { label: t('allowLocation'), onPress: () => void location.requestPermissions() }
      : { label: t('openSystemSettings'), onPress: openSettings };
  }

  return (
    <Screen title={t('title')}>
      <EmptyState
        icon={problem === 'locating' ? LocateFixed : LocateOff}
        title={t(`${problem}Title`)}
        message={t(`${problem}Message`)}
        action={getAction()}
      />
    </Screen>
  );
}

/** Shows the sign-in in place, so that the report keeps the position of the tap that opened it. */
export function ReportScreen(): ReactNode {
  const position = useReportPosition();
  const isSignedIn = useProfile() !== null;
  const [isSigningIn, setIsSigningIn] = useState(!isSignedIn);

  if (isSigningIn || !isSignedIn) return <SignInFlow onComplete={() => setIsSigningIn(false)} />;
  if (typeof position === 'string') return <PositionProblemScreen problem={position} />;
  return <ReportForm position={position} />;
}
