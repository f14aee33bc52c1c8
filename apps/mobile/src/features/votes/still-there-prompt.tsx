import type { Incident } from '@traffic/core/api/incident';
import { formatIncidentTitle } from '@traffic/core/incidents/incident-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useApplication } from '../../application/application-provider';
import { useLanguage, useTranslations } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { KindIcon } from '../../ui/kind-icon';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { MAX_CONTENT_WIDTH, SPACING } from '../../ui/theme';
import { translations } from './translations';
import { useVote } from './use-vote';

function Prompt({ incident }: { incident: Incident }): ReactNode {
  const t = useTranslations(translations);
  const language = useLanguage();
  const { stillThere } = useApplication().community;
  const vote = useVote(incident.id);

  function getAnswerProps(type: 'thank' | 'cleared') {
    const onPress = () => {
      vote.mutate({ type });
      stillThere.dismissPrompt();
    };
    return { size: 'driving', style: styles.fill, onPress } as const;
  }

  return (
    <Panel style={styles.panel} testID="still-there-prompt">
      <View role="status" style={styles.row}>
        <KindIcon kind={incident.kind} size={32} />
        <Text variant="heading" color="amber">
          {t('stillThere')}
        </Text>
        <Text color="panelText" numberOfLines={1} style={[styles.fill, styles.kind]}>
          {formatIncidentTitle(incident, language)}
        </Text>
      </View>
      <View style={styles.row}>
        <Button label={t('yes')} {...getAnswerProps('thank')} />
        <Button label={t('no')} variant="secondary" {...getAnswerProps('cleared')} />
      </View>
    </Panel>
  );
}

export function StillTherePrompt(): ReactNode {
  const { prompt } = useStore(useApplication().community.stillThere.store);
  return prompt && <Prompt key={prompt.incident.id} incident={prompt.incident} />;
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  kind: { paddingRight: SPACING.xs, textAlign: 'right' },
});
