import { Image } from 'expo-image';
import CameraOff from 'lucide-react-native/icons/camera-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { CONTROL_SIZE, RADIUS } from '../../ui/theme';
import { translations } from './translations';
import type { ReportPhoto } from './use-report-photo';

/** The attached photo, or the reason why none can be taken. */
export function PhotoAttachment({ photo }: { photo: ReportPhoto }): ReactNode {
  const t = useTranslations(translations);
  const { openSystemSettings } = useApplication();
  if (photo.uri) {
    return (
      <Section>
        <Row
          title={t('photoAttached')}
          leading={<Image source={photo.uri} accessibilityLabel="" style={styles.thumbnail} />}
          trailing={<IconButton icon={X} label={t('removePhoto')} onPress={photo.removePhoto} />}
        />
      </Section>
    );
  }
  if (!photo.isCameraDenied) return null;
  const action = openSystemSettings
    ? { label: t('openSettings'), onPress: () => void openSystemSettings() }
    : undefined;
  return <Banner icon={CameraOff} message={t('cameraDenied')} action={action} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 60, height: CONTROL_SIZE.regular, borderRadius: RADIUS.control },
});
