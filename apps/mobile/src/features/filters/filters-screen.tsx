import { INCIDENT_KINDS, type IncidentKind } from '@traffic/core/api/incident';
import { KIND_LABELS, localizeName } from '@traffic/core/incidents/vocabulary';
import { RADIUS_CHOICES_KM } from '@traffic/core/settings/settings';
import Cctv from 'lucide-react-native/icons/cctv';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { KindIcon } from '../../ui/kind-icon';
import { SwitchRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { useSettings } from '../settings/use-settings';
import { ModePicker } from './mode-picker';
import { formatRadius } from './radius-text';
import { translations } from './translations';

export function FiltersScreen(): ReactNode {
  const t = useTranslations(translations);
  const store = useApplication().settings;
  const settings = useSettings();
  const radiusTitle = t('radius', { unit: formatRadius(settings.radiusKm, settings).unit });

  function setKindSelected(changedKind: IncidentKind, isSelected: boolean): void {
    store.setState(({ kinds }) => ({
      kinds: INCIDENT_KINDS.filter((kind) =>
        kind === changedKind ? isSelected : kinds.includes(kind),
      ),
    }));
  }

  return (
    <Screen title={t('title')} testID="filters-screen">
      <Section title={t('mode')} footer={t('slowNote')} variant="plain">
        <ModePicker value={settings.mode} onChange={(mode) => store.setState({ mode })} />
      </Section>
      <Section title={radiusTitle} variant="plain">
        <SegmentedControl
          isNumeric
          label={radiusTitle}
          options={RADIUS_CHOICES_KM.map((radiusKm) => {
            const { value, text } = formatRadius(radiusKm, settings);
            return { value: radiusKm, label: value, accessibilityLabel: text };
          })}
          value={settings.radiusKm}
          onChange={(radiusKm) => store.setState({ radiusKm })}
          testID="radius"
        />
      </Section>
      <Section title={t('kinds')} footer={t('kindsNote')}>
        {INCIDENT_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            leading={<KindIcon kind={kind} size={32} />}
            title={localizeName(KIND_LABELS[kind], settings.language)}
            value={settings.kinds.includes(kind)}
            onValueChange={(isSelected) => setKindSelected(kind, isSelected)}
          />
        ))}
      </Section>
      <Section title={t('conditions')}>
        <SwitchRow
          icon={Gauge}
          title={t('speedLayer')}
          description={t('speedLayerDescription')}
          value={settings.speedLayerOn}
          onValueChange={(speedLayerOn) => store.setState({ speedLayerOn })}
        />
        <SwitchRow
          icon={Cctv}
          title={t('speedCameras')}
          description={t('speedCamerasDescription')}
          value={settings.speedCamerasOn}
          onValueChange={(speedCamerasOn) => store.setState({ speedCamerasOn })}
        />
      </Section>
    </Screen>
  );
}
