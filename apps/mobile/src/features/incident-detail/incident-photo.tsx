import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { useTranslations } from '../../i18n/language-context';
import { Banner } from '../../ui/banner';
import { RADIUS, useTheme } from '../../ui/theme';
import { translations as uiTranslations } from '../../ui/translations';
import { translations } from './translations';

const MIN_ASPECT_RATIO = 3 / 4;

export function IncidentPhoto({ url }: { url: string }): ReactNode {
  const t = useTranslations(translations);
  const retryLabel = useTranslations(uiTranslations)('retry');
  const { colors } = useTheme();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    const action = { label: retryLabel, onPress: () => setHasFailed(false) };
    return <Banner icon={ImageOff} message={t('photoFailed')} action={action} />;
  }
  return (
    <Image
      source={url}
      accessible
      accessibilityLabel={t('photo')}
      contentFit="contain"
      onLoad={({ source }) =>
        setAspectRatio(Math.max(source.width / source.height, MIN_ASPECT_RATIO))
      }
      onError={() => setHasFailed(true)}
      style={{ aspectRatio, borderRadius: RADIUS.control, backgroundColor: colors.neutralFill }}
      testID="incident-photo"
    />
  );
}
