import { useRouter } from 'expo-router';
import SignpostBig from 'lucide-react-native/icons/signpost-big';
import type { ReactNode } from 'react';
import { useTranslations } from '../../i18n/language-context';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { translations } from './translations';

export function NotFoundScreen(): ReactNode {
  const t = useTranslations(translations);
  const router = useRouter();
  return (
    <Screen>
      <EmptyState
        icon={SignpostBig}
        title={t('notFound')}
        message={t('notFoundMessage')}
        action={{ label: t('openMap'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
