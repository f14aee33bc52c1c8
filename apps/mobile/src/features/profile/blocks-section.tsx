import { blockEndpoints, type Block } from '@traffic/core/api/blocks';
import { KIND_LABELS, localizeName } from '@traffic/core/incidents/vocabulary';
import type { ReactNode } from 'react';
import { useLanguage, useTranslations } from '../../i18n/language-context';
import { useDateFormats } from '../../i18n/use-date-formats';
import { ActionRow } from '../../ui/action-row';
import { KindIcon } from '../../ui/kind-icon';
import { QueryStatus } from '../../ui/query-status';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { useEndpointAction, useEndpointQuery } from '../community/use-endpoint';
import { translations } from './translations';

function BlockRow({ block }: { block: Block }): ReactNode {
  const t = useTranslations(translations);
  const kind = localizeName(KIND_LABELS[block.reportKind], useLanguage());
  const { formatDateTime } = useDateFormats();
  const unblock = useEndpointAction(blockEndpoints.unblock, t('unblocked'));
  return (
    <ActionRow
      leading={<KindIcon kind={block.reportKind} />}
      title={t('blockedPoster', { kind })}
      description={t('reportedAt', { date: formatDateTime(block.reportCreatedAt) })}
      action={{
        label: t('unblock'),
        isLoading: unblock.isPending,
        onPress: () => unblock.mutate({ params: { id: block.id } }),
      }}
    />
  );
}

export function BlocksSection(): ReactNode {
  const t = useTranslations(translations);
  const query = useEndpointQuery(blockEndpoints.listBlocks, {});
  const blocks = query.data?.blocks;
  return (
    <Section title={t('blocksTitle')} variant="plain">
      <QueryStatus query={query} />
      {blocks && (
        <Section>
          {blocks.length === 0 && <Row title={t('noBlocks')} />}
          {blocks.map((block) => (
            <BlockRow key={block.id} block={block} />
          ))}
        </Section>
      )}
    </Section>
  );
}
