import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  BackHandler,
  Easing,
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './app-text.tsx';
import { RADIUS, SPACING } from './theme.ts';
import { useAnnouncement } from './use-announcement.ts';
import { useColors } from './use-colors.ts';

const ENTRANCE_DURATION_MS = 200;

interface SheetHostProps {
  /** Null while no sheet is open. */
  sheet: ReactElement | null;
  children: ReactNode;
}

/** Draws `sheet` above `children`, and hides those meanwhile, since TalkBack ignores `aria-modal`. */
export function SheetHost({ sheet, children }: SheetHostProps): ReactNode {
  return (
    <>
      <View aria-hidden={sheet !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheet}
    </>
  );
}

interface SheetProps {
  title: string;
  message: string;
  /** Called for a tap outside the sheet, Android's back button and a screen reader's escape. */
  onClose: () => void;
  /** The sheet's buttons. */
  children: ReactNode;
}

/** A modal message at the bottom of the screen. Mount it in a `SheetHost` above the navigator. */
export function Sheet({ title, message, onClose, children }: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [progress] = useState(() => new Animated.Value(0));
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SPACING.xxxl, 0] });
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
    Animated.timing(progress, {
      toValue: 1,
      duration: ENTRANCE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [progress]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Animated.View
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[
        StyleSheet.absoluteFill,
        styles.backdrop,
        {
          backgroundColor: colors.backdrop,
          opacity: progress,
          paddingTop: insets.top,
          paddingBottom: Math.max(insets.bottom, SPACING.sm),
        },
      ]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        style={[styles.sheet, { backgroundColor: colors.surface, transform: [{ translateY }] }]}
      >
        <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          <AppText variant="callout" color="secondaryText" isCentered>
            {message}
          </AppText>
        </ScrollView>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  backdrop: { justifyContent: 'flex-end', paddingHorizontal: SPACING.sm, overflow: 'hidden' },
  sheet: { flexShrink: 1, gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.sheet },
  texts: { gap: SPACING.sm, padding: SPACING.sm, paddingBottom: SPACING.md },
});
