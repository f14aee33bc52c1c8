import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, useTheme } from './theme';

/** The black sign panel. Its text uses the colours `panelText`, `panelSecondaryText` and `amber`. */
export function Panel({ style, ...props }: ViewProps): ReactNode {
  const { colors } = useTheme();
  const frameStyle = {
    backgroundColor: colors.panel,
    borderColor: colors.panelFrame,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
  };
  return <View style={[frameStyle, style]} {...props} />;
}
