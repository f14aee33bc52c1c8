import { moderationEndpoints, type AccountSummary } from '@traffic/core/api/moderation';
import type { ReactNode } from 'react';
import { useTranslations } from '../../i18n/language-context';
import { useDateFormats } from '../../i18n/use-date-formats';
import { ActionRow } from '../../ui/action-row';
import { useDialogs } from '../../ui/dialog';
import { useEndpointAction } from '../community/use-endpoint';
import { translations } from './translations';

interface AccountRowProps {
  account: AccountSummary;
  /** What the account did on the report under review. */
  involvement?: string;
}

export function AccountRow({ account, involvement }: AccountRowProps): ReactNode {
  const t = useTranslations(translations);
  const { confirmAction } = useDialogs();
  const { formatDate } = useDateFormats();
  const suspension = useEndpointAction(moderationEndpoints.suspendUser, t('suspendedToast'));
  const reinstatement = useEndpointAction(moderationEndpoints.reinstateUser, t('reinstatedToast'));
  const params = { id: account.id };
  const label = t(account.isSuspended ? 'reinstate' : 'suspend');
  const joined = t('joined', { date: formatDate(account.createdAt) });

  async function toggleSuspension(): Promise<void> {
    if (account.isSuspended) return reinstatement.mutate({ params });
    const isConfirmed = await confirmAction({
      title: t('suspendTitle', { name: account.displayName }),
      message: t('suspendMessage'),
      confirmLabel: label,
      isDestructive: true,
    });
    if (isConfirmed) suspension.mutate({ params });
  }

  return (
    <ActionRow
      title={account.displayName}
      description={involvement ? `${involvement}\n${joined}` : joined}
      action={{
        label,
        accessibilityLabel: `${label} ${account.displayName}`,
        isLoading: suspension.isPending || reinstatement.isPending,
        onPress: () => void toggleSuspension(),
      }}
    />
  );
}
