import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useFailureFormatters } from '../api/failure-reason';
import { useTranslations } from '../i18n/language-context';
import { Banner } from './banner';
import { Button } from './button';
import { LoadingState } from './states';
import { translations } from './translations';

type Query = Pick<UseQueryResult, 'isPending' | 'error'> & { refetch: () => Promise<unknown> };

/** The loading or error state of one part of a screen. Renders nothing after a success. */
export function QueryStatus({ query }: { query: Query }): ReactNode {
  const t = useTranslations(translations);
  const { formatError } = useFailureFormatters();
  if (query.isPending) return <LoadingState />;
  if (!query.error) return null;
  return (
    <Banner
      icon={CloudOff}
      message={formatError(query.error)}
      action={{ label: t('retry'), onPress: () => void query.refetch() }}
    />
  );
}

export function NextPageButton({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const t = useTranslations(translations);
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={t('showMore')}
      variant="link"
      isLoading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
