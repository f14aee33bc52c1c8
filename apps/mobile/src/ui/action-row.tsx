import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { useFontScale } from './font-scale';
import { Row } from './row';
import { SPACING } from './theme';

const MAX_INLINE_FONT_SCALE = 1.3;

interface ActionRowProps extends Omit<ComponentProps<typeof Row>, 'trailing' | 'onPress'> {
  action: ComponentProps<typeof Button>;
}

/** A row with one text button, which moves under the row when the text is large. */
export function ActionRow({ action, testID, ...row }: ActionRowProps): ReactNode {
  const isInline = useFontScale() <= MAX_INLINE_FONT_SCALE;
  const button = <Button variant="link" style={isInline && styles.inline} {...action} />;
  return (
    <View testID={testID}>
      <Row {...row} trailing={isInline ? button : undefined} />
      {!isInline && button}
    </View>
  );
}

const styles = StyleSheet.create({ inline: { marginHorizontal: -SPACING.md } });
