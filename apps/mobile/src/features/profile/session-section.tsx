import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useFailureFormatters } from '../../api/failure-reason';
import { useApplication } from '../../application/application-provider';
import { logFailure } from '../../application/log-failure';
import { useTranslations } from '../../i18n/language-context';
import { useDialogs } from '../../ui/dialog';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { useOwnWrites } from '../offline-queue/use-own-writes';
import { translations } from './translations';

export function SessionSection({ userId }: { userId: string }): ReactNode {
  const t = useTranslations(translations);
  const { community, toasts } = useApplication();
  const { confirmAction } = useDialogs();
  const { formatError } = useFailureFormatters();
  const hasPendingWrites = useOwnWrites().writes.length > 0;
  const deletion = useMutation({
    mutationFn: community.account.deleteAccount,
    onSuccess() {
      community.offlineQueue.discardWrites((write) => write.userId === userId);
      toasts.showToast(t('deleted'), 'success');
    },
    onError: (error) => toasts.showToast(formatError(error), 'error'),
  });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('signOutTitle'),
      message: t(hasPendingWrites ? 'signOutPendingMessage' : 'signOutMessage'),
      confirmLabel: t('signOut'),
    });
    if (isConfirmed) await community.account.signOut().catch(logFailure('revoke the token'));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: t('deleteAccount'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Section>
      <Row
        icon={LogOut}
        title={t('signOut')}
        trailing={false}
        onPress={() => void confirmSignOut()}
      />
      <Row
        icon={Trash}
        title={t('deleteAccount')}
        isDestructive
        trailing={deletion.isPending && <ActivityIndicator aria-hidden />}
        onPress={() => void confirmDeletion()}
        testID="delete-account"
      />
    </Section>
  );
}
