import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from './theme.ts';
import { useColors } from './use-colors.ts';

interface ScreenProps {
  children: ReactNode;
  /** The main action. It stays visible above the home bar and the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** A scrolling screen that keeps its content clear of the system bars and the keyboard. */
export function Screen({ children, footer, scrollRef }: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const paddingBottom = Math.max(insets.bottom, SPACING.lg);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so it may cover the padding for that bar too.
      keyboardVerticalOffset={headerHeight - paddingBottom + SPACING.md}
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: headerHeight > 0 ? 0 : insets.top },
      ]}
    >
      <ScrollView
        ref={scrollRef}
        // A hardware keyboard must be able to scroll content that holds no control.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.xl, padding: SPACING.lg, paddingTop: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
