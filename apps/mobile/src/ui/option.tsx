import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, ThemeContext, useTheme } from './theme';
import { Touchable } from './touchable';

interface OptionProps extends ComponentProps<typeof Touchable> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  /** The group draws the border, so an unselected option has none. */
  isSegment?: boolean;
}

/** One choice of a group. A selected one is a sign panel, and gives its content a panel's colours. */
export function Option({ isSelected, isSegment = false, style, ...props }: OptionProps): ReactNode {
  const theme = useTheme();
  const selectedTheme = useMemo(() => {
    const { amber: text, panelSecondaryText: secondaryText } = theme.colors;
    return { ...theme, colors: { ...theme.colors, text, secondaryText } };
  }, [theme]);
  const { colors } = theme;
  const frameStyle = isSelected
    ? { backgroundColor: colors.panel, borderColor: colors.selectedFrame }
    : { backgroundColor: colors.surface, borderColor: isSegment ? colors.surface : colors.rule };
  return (
    <ThemeContext value={isSelected ? selectedTheme : theme}>
      <Touchable aria-checked={isSelected} style={[styles.option, frameStyle, style]} {...props} />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
