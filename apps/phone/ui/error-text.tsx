import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useContext, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './app-text.tsx';
import { ScrollIntoViewContext } from './scroll-into-view.ts';
import { SPACING } from './theme.ts';
import { useAnnouncement } from './use-announcement.ts';
import { useColors } from './use-colors.ts';

interface ErrorTextProps {
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** A validation message, placed below its field. It scrolls itself out from under the keyboard. */
export function ErrorText({ message, style }: ErrorTextProps): ReactNode {
  const colors = useColors();
  const viewRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  useAnnouncement(message);
  return (
    <View
      ref={viewRef}
      role="alert"
      onLayout={() => viewRef.current && scrollIntoView?.(viewRef.current)}
      style={[styles.container, style]}
    >
      <CircleAlert size={16} color={colors.danger} />
      <AppText variant="footnote" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  message: { flex: 1 },
});
