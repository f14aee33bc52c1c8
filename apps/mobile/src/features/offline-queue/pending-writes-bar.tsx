import { KIND_LABELS, localizeName } from '@traffic/core/incidents/vocabulary';
import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { errorTranslations } from '../../api/error-translations';
import { formatRefusal } from '../../api/failure-reason';
import { useApplication } from '../../application/application-provider';
import { useLanguage, useTranslations } from '../../i18n/language-context';
import { Banner } from '../../ui/banner';
import { useProfile } from '../account/use-profile';
import { hasDeferredWrite, type FailedWrite } from './queued-write';
import { translations } from './translations';
import { useOwnWrites } from './use-own-writes';

function FailureBanner({ failure }: { failure: FailedWrite }): ReactNode {
  const { offlineQueue } = useApplication().community;
  const t = useTranslations(translations);
  const translateError = useTranslations(errorTranslations);
  const { operation, reason } = failure;
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message={t(`${operation.type}Failed`, {
        kind: localizeName(KIND_LABELS[operation.kind], useLanguage()),
        reason:
          reason === 'expired' ? t('dropped') : formatRefusal(translateError, { code: reason }),
      })}
      onDismiss={() => offlineQueue.discardWrites(({ id }) => id === failure.id)}
      testID="failed-write"
    />
  );
}

/** Shows the oldest failure that the user has not dismissed, or else how many writes are waiting. */
export function PendingWritesBar(): ReactNode {
  const t = useTranslations(translations);
  const router = useRouter();
  const isSignedIn = useProfile() !== null;
  const ownState = useOwnWrites();
  const deviceState = useStore(useApplication().community.offlineQueue.store);
  // A user whose token was revoked must learn that their writes wait for a sign-in.
  const { writes, failures } = isSignedIn ? ownState : deviceState;

  if (failures[0]) return <FailureBanner failure={failures[0]} />;
  if (!hasDeferredWrite(writes)) return null;
  const hasOnlyReports = writes.every(({ operation }) => operation.type === 'report');
  return (
    <Banner
      tone="warning"
      icon={CloudUpload}
      message={t(hasOnlyReports ? 'pendingReports' : 'pendingChanges', { count: writes.length })}
      action={
        isSignedIn
          ? { label: t('view'), onPress: () => router.push('/profile') }
          : { label: t('signIn'), onPress: () => router.push('/sign-in') }
      }
      testID="pending-writes"
    />
  );
}
