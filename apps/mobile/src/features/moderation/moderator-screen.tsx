import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { useProfile } from '../account/use-profile';
import { translations } from './translations';

/** A screen whose content only a moderator sees. The server checks the role on each request too. */
export function ModeratorScreen(props: { title: string; children: ReactNode }): ReactNode {
  const t = useTranslations(translations);
  const router = useRouter();
  const { queryClient } = useApplication().community;
  const profile = useProfile();

  if (profile?.role === 'moderator') {
    const refreshLists = () => void queryClient.invalidateQueries();
    const button = <IconButton icon={RefreshCw} label={t('refresh')} onPress={refreshLists} />;
    return <Screen {...props} headerAction={button} testID="moderation-screen" />;
  }
  return (
    <Screen title={props.title}>
      <EmptyState
        icon={Lock}
        title={t('moderatorsOnly')}
        message={t('moderatorsOnlyMessage')}
        action={
          profile ? undefined : { label: t('signIn'), onPress: () => router.push('/sign-in') }
        }
      />
    </Screen>
  );
}
