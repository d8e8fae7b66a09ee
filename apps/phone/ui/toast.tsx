/** Short messages that confirm an action or report its failure. */
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { AppText } from './app-text.tsx';
import { FLOATING_SHADOW, RADIUS, SPACING } from './theme.ts';
import { useAnnouncement } from './use-announcement.ts';
import { useColors } from './use-colors.ts';

const SUCCESS_DURATION_MS = 2_500;
const ERROR_DURATION_MS = 6_000;

export function showSuccessToast(message: string): void {
  Toast.show({ type: 'success', text1: message, visibilityTime: SUCCESS_DURATION_MS });
}

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: ERROR_DURATION_MS });
}

function ToastView({ message, isError }: { message: string; isError: boolean }): ReactNode {
  const colors = useColors();
  const Icon = isError ? CircleAlert : CircleCheck;
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.toast, { backgroundColor: colors.neutralSolid }]}>
      <Icon size={20} color={colors.onSolid} style={styles.icon} />
      <AppText variant="label" color="onSolid" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find its text.
function renderToast({ type, text1 = '', isVisible }: ToastConfigParams<unknown>): ReactNode {
  return isVisible && <ToastView message={text1} isError={type === 'error'} />;
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

/** Draws the toasts. Mounted once, above every screen. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} swipeable={false} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '92%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.group,
    boxShadow: FLOATING_SHADOW,
    // A toast covers the header, whose buttons must stay usable.
    pointerEvents: 'none',
  },
  icon: { flexShrink: 0 },
  message: { flexShrink: 1 },
});
