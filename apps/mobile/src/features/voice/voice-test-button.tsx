import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { translations } from './translations';

export function VoiceTestButton({ variant }: { variant: 'primary' | 'secondary' }): ReactNode {
  const { voice } = useApplication();
  const t = useTranslations(translations);
  return (
    <Button
      variant={variant}
      icon={Volume2}
      label={t('testVoice')}
      isLoading={useStore(voice.store, (state) => state.isSamplePlaying)}
      onPress={() => void voice.playSample()}
    />
  );
}
