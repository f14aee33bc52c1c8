import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslations } from '../i18n/language-context';
import { IconButton } from './button';
import { Text } from './text';
import { MAX_CONTENT_WIDTH, SPACING, useTheme } from './theme';
import { translations } from './translations';
import { useGoBack } from './use-go-back';

interface HeaderProps {
  /** Without a title the screen has no header. */
  title?: string;
  /** Replaces the back button's default action. */
  onBack?: () => void;
  headerAction?: ReactNode;
}

interface ScreenProps extends HeaderProps {
  /** Stays visible at the bottom edge, above the keyboard. */
  footer?: ReactNode;
  /** Set to false when `children` is a list that scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
  testID?: string;
}

function Header({ title, onBack, headerAction }: HeaderProps): ReactNode {
  const t = useTranslations(translations);
  const goBack = useGoBack();
  return (
    <View style={[styles.column, styles.header]}>
      <IconButton icon={ArrowLeft} label={t('back')} onPress={onBack ?? goBack} testID="back" />
      <Text role="heading" variant="title" style={styles.fill}>
        {title}
      </Text>
      {headerAction}
    </View>
  );
}

/** A centred column that scrolls, clear of the safe area insets and the keyboard. */
export function Screen({
  footer,
  isScrollable = true,
  children,
  testID,
  ...header
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const bottomStyle = { paddingBottom: insets.bottom + SPACING.lg };
  const contentStyle = [styles.column, styles.content, !footer && bottomStyle];
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, frameStyle]} testID={testID}>
      {header.title !== undefined && <Header {...header} />}
      {isScrollable ? (
        // A page of plain text needs a tab stop to be scrolled with a keyboard.
        <ScrollView
          tabIndex={0}
          style={[styles.topRule, { borderColor: isScrolled ? colors.rule : colors.background }]}
          scrollEventThrottle={100}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.topRule, { borderColor: colors.rule }]}>
          <View style={[styles.column, styles.footer, bottomStyle]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  content: { flexGrow: 1, gap: SPACING.xl, padding: SPACING.lg, paddingTop: SPACING.sm },
  topRule: { borderTopWidth: StyleSheet.hairlineWidth },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
});
