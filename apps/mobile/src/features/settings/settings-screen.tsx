import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { Row, SwitchRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { DisclaimerSection } from '../about/disclaimer';
import { AlertDistancesSection } from './alert-distances-section';
import { translations } from './translations';
import { useSettings } from './use-settings';
import { VoiceSection } from './voice-section';

/** Each language is named in itself, so that it can be found from the other. */
const LANGUAGE_OPTIONS = [
  { value: 'zh-TW', label: '繁體中文' },
  { value: 'en', label: 'English' },
] as const;

function LocationAccessRow(): ReactNode {
  const { location, openSystemSettings } = useApplication();
  const t = useTranslations(translations);
  const permission = useStore(location.store, (state) => state.access.permission);
  const changeAccess =
    permission === 'undetermined' ? location.requestPermissions : openSystemSettings;
  return (
    <Row
      title={t('locationAccess')}
      description={changeAccess ? undefined : t('browserPermissionHint')}
      value={t(permission)}
      onPress={changeAccess ? () => void changeAccess() : undefined}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const { setState: changeSettings } = useApplication().settings;
  const settings = useSettings();
  const t = useTranslations(translations);
  const router = useRouter();
  return (
    <Screen title={t('title')} testID="settings-screen">
      <VoiceSection />
      <AlertDistancesSection />
      <Section title={t('driving')}>
        <SwitchRow
          title={t('myRoadOnly')}
          description={t('myRoadOnlyDescription')}
          value={settings.myRoadOnly}
          onValueChange={(myRoadOnly) => changeSettings({ myRoadOnly })}
        />
        <SwitchRow
          title={t('stillThere')}
          description={t('stillThereDescription')}
          value={settings.stillTherePromptOn}
          onValueChange={(stillTherePromptOn) => changeSettings({ stillTherePromptOn })}
        />
      </Section>
      <Section title={t('vehicle')} footer={t('vehicleFooter')} variant="plain">
        <SegmentedControl
          label={t('vehicle')}
          options={(['car', 'scooter'] as const).map((value) => ({ value, label: t(value) }))}
          value={settings.vehicleType}
          onChange={(vehicleType) => changeSettings({ vehicleType })}
        />
      </Section>
      <Section title={t('units')} variant="plain">
        <SegmentedControl
          label={t('units')}
          options={(['metric', 'imperial'] as const).map((value) => ({ value, label: t(value) }))}
          value={settings.units}
          onChange={(units) => changeSettings({ units })}
        />
      </Section>
      <Section title={t('language')} variant="plain">
        <SegmentedControl
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={settings.language}
          onChange={(language) => changeSettings({ language })}
        />
      </Section>
      <Section>
        <LocationAccessRow />
        <Row
          title={t('about')}
          description={t('aboutDescription')}
          onPress={() => router.push('/about')}
        />
      </Section>
      <DisclaimerSection />
    </Screen>
  );
}
