import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { useIsLargeText } from './font-scale-limit';
import { Row } from './row';
import { SPACING } from './theme';

interface ActionRowProps extends Omit<ComponentProps<typeof Row>, 'trailing' | 'onPress'> {
  action: ComponentProps<typeof Button>;
}

/** A row with one text button, which moves under the row when the text is large. */
export function ActionRow({ action, testID, ...row }: ActionRowProps): ReactNode {
  const isInline = !useIsLargeText();
  const button = <Button variant="link" style={isInline && styles.inline} {...action} />;
  return (
    <View testID={testID}>
      <Row {...row} trailing={isInline ? button : undefined} />
      {!isInline && button}
    </View>
  );
}

const styles = StyleSheet.create({ inline: { marginHorizontal: -SPACING.md } });
