import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { moderationEndpoints, type AuditEntry } from '@traffic/core/api/moderation';
import { useRouter } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslations } from '../../i18n/language-context';
import { useDateFormats } from '../../i18n/use-date-formats';
import { NextPageButton, QueryStatus } from '../../ui/query-status';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { EmptyState } from '../../ui/states';
import { useProfile } from '../account/use-profile';
import { useEndpointPages } from '../community/use-endpoint';
import { AccountRow } from './account-row';
import { ReviewCard } from './review-card';
import { translations } from './translations';

export const LIST_NAMES = ['hidden', 'suspended', 'log'] as const;
export type ListName = (typeof LIST_NAMES)[number];

const SHORT_ID_LENGTH = 8;

interface PagedListProps {
  name: ListName;
  query: UseInfiniteQueryResult;
  items: ReactNode[] | undefined;
}

function PagedList({ name, query, items = [] }: PagedListProps): ReactNode {
  const t = useTranslations(translations);
  if (query.isSuccess && items.length === 0) {
    return (
      <EmptyState icon={ShieldCheck} title={t(`${name}Empty`)} message={t(`${name}EmptyMessage`)} />
    );
  }
  return (
    <>
      <QueryStatus query={query} />
      {items.length > 0 && (
        <Section variant={name === 'hidden' ? 'plain' : 'rows'}>{items}</Section>
      )}
      <NextPageButton query={query} />
    </>
  );
}

export function HiddenReportList(): ReactNode {
  const query = useEndpointPages(moderationEndpoints.listHiddenReports);
  const items = query.data?.pages
    .flatMap((page) => page.reviews)
    .map((review) => <ReviewCard key={review.incident.id} review={review} />);
  return <PagedList name="hidden" query={query} items={items} />;
}

export function SuspendedAccountList(): ReactNode {
  const query = useEndpointPages(moderationEndpoints.listSuspendedUsers);
  const items = query.data?.pages
    .flatMap((page) => page.users)
    .map((account) => <AccountRow key={account.id} account={account} />);
  return <PagedList name="suspended" query={query} items={items} />;
}

function AuditEntryRow({ action, moderatorId, targetId, createdAt }: AuditEntry): ReactNode {
  const t = useTranslations(translations);
  const router = useRouter();
  const ownId = useProfile()?.id;
  const { formatDateTime } = useDateFormats();
  const isAboutIncident = action === 'restore_incident' || action === 'remove_incident';

  function formatActor(): string {
    if (moderatorId === null) return t('byOperator');
    if (moderatorId === ownId) return t('byYou');
    return t('byModerator', { id: moderatorId.slice(-SHORT_ID_LENGTH) });
  }

  return (
    <Row
      title={t(action, { target: targetId.slice(-SHORT_ID_LENGTH) })}
      description={`${formatDateTime(createdAt)} · ${formatActor()}`}
      onPress={isAboutIncident ? () => router.push(`/moderation/${targetId}`) : undefined}
    />
  );
}

export function AuditLog(): ReactNode {
  const query = useEndpointPages(moderationEndpoints.listAuditEntries);
  const items = query.data?.pages
    .flatMap((page) => page.entries)
    .map((entry) => <AuditEntryRow key={entry.id} {...entry} />);
  return <PagedList name="log" query={query} items={items} />;
}
