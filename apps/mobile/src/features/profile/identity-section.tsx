import type { Profile } from '@traffic/core/api/users';
import Pencil from 'lucide-react-native/icons/pencil';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslations } from '../../i18n/language-context';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Panel } from '../../ui/panel';
import { Digits, Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { DisplayNameForm } from '../account/display-name-form';
import { translations } from './translations';

export function IdentitySection({ profile }: { profile: Profile }): ReactNode {
  const t = useTranslations(translations);
  const { colors } = useTheme();
  const [isEditing, setIsEditing] = useState(false);
  const closeEditor = () => setIsEditing(false);

  if (isEditing) return <DisplayNameForm onSaved={closeEditor} onCancel={closeEditor} />;
  return (
    <Panel>
      <View style={[styles.row, styles.identity]}>
        <View style={styles.fill}>
          <Text variant="heading" color="panelText">
            {profile.displayName}
          </Text>
          {profile.email !== null && (
            <Text variant="caption" color="panelSecondaryText">
              {profile.email}
            </Text>
          )}
        </View>
        <IconButton
          icon={Pencil}
          color="panelText"
          label={t('editName')}
          onPress={() => setIsEditing(true)}
          testID="edit-display-name"
        />
      </View>
      <View style={[styles.row, styles.thanks, { borderColor: colors.panelFrame }]}>
        <Icon glyph={ThumbsUp} color="amber" />
        <Text color="panelText" style={styles.fill}>
          {t('thanksReceived')}
        </Text>
        <Digits size={32} color="amber" testID="thanks-received">
          {profile.thankCount}
        </Digits>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: SPACING.lg },
  identity: { paddingVertical: SPACING.md, paddingRight: SPACING.xs },
  thanks: { paddingVertical: SPACING.sm, paddingRight: SPACING.lg, borderTopWidth: 1 },
});
