import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext, useRef, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollIntoViewContext, useScrollIntoView } from './scroll-into-view.ts';
import { SPACING } from './theme.ts';
import { useColors } from './use-colors.ts';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface ScreenProps {
  children: ReactNode;
  /** The main action. It stays visible above the home bar and the keyboard. */
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
}

/** A scrolling screen that keeps its content clear of the system bars and the keyboard. */
export function Screen({ children, footer, scrollRef }: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const paddingBottom = Math.max(insets.bottom, SPACING.lg);
  const ownScrollRef = useRef<ScrollView>(null);
  const activeScrollRef = scrollRef ?? ownScrollRef;
  const { scrollIntoView, onScroll } = useScrollIntoView(activeScrollRef);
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
        ref={activeScrollRef}
        onScroll={onScroll}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        // A hardware keyboard must be able to scroll content that holds no control.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
      >
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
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
