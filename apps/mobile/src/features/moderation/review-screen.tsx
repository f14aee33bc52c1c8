import { moderationEndpoints } from '@traffic/core/api/moderation';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslations } from '../../i18n/language-context';
import { QueryStatus } from '../../ui/query-status';
import { useEndpointQuery } from '../community/use-endpoint';
import { ModeratorScreen } from './moderator-screen';
import { ReviewCard } from './review-card';
import { translations } from './translations';

function Review(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEndpointQuery(moderationEndpoints.getIncidentReview, { params: { id } });
  return (
    <>
      <QueryStatus query={query} />
      {query.data && <ReviewCard review={query.data} />}
    </>
  );
}

/** Lets a moderator act on any incident, without waiting for flags to hide it. */
export function ReviewScreen(): ReactNode {
  const t = useTranslations(translations);
  return (
    <ModeratorScreen title={t('reviewTitle')}>
      <Review />
    </ModeratorScreen>
  );
}
