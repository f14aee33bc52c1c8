import { KIND_LABELS, localizeName } from '@traffic/core/incidents/vocabulary';
import type { ReactNode } from 'react';
import { useApplication } from '../../application/application-provider';
import { useLanguage, useTranslations } from '../../i18n/language-context';
import { useDateFormats } from '../../i18n/use-date-formats';
import { ActionRow } from '../../ui/action-row';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialog';
import { KindIcon } from '../../ui/kind-icon';
import { Section } from '../../ui/section';
import { hasDeferredWrite, type QueuedWrite } from './queued-write';
import { translations } from './translations';
import { useOwnWrites } from './use-own-writes';

function PendingWriteRow({ write }: { write: QueuedWrite }): ReactNode {
  const t = useTranslations(translations);
  const { offlineQueue } = useApplication().community;
  const { confirmAction } = useDialogs();
  const { formatDateTime } = useDateFormats();
  const { type, kind } = write.operation;
  const time = formatDateTime(write.createdAt);

  async function discardWrite(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('discardTitle'),
      confirmLabel: t('discard'),
      isDestructive: true,
    });
    if (isConfirmed) offlineQueue.discardWrites(({ id }) => id === write.id);
  }

  return (
    <ActionRow
      leading={<KindIcon kind={kind} />}
      title={t(`${type}Operation`, { kind: localizeName(KIND_LABELS[kind], useLanguage()) })}
      description={write.hasPhoto ? `${time} · ${t('withPhoto')}` : time}
      action={{ label: t('discard'), onPress: () => void discardWrite() }}
    />
  );
}

export function PendingWritesSection(): ReactNode {
  const t = useTranslations(translations);
  const { offlineQueue } = useApplication().community;
  const { writes } = useOwnWrites();
  if (!hasDeferredWrite(writes)) return null;
  return (
    <Section title={t('pendingTitle')} footer={t('pendingFooter')}>
      {writes.map((write) => (
        <PendingWriteRow key={write.id} write={write} />
      ))}
      <Button label={t('retryNow')} variant="link" onPress={offlineQueue.retryNow} />
    </Section>
  );
}
