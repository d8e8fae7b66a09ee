import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './app-text.tsx';
import { SPACING } from './theme.ts';
import { useAnnouncement } from './use-announcement.ts';
import { useColors } from './use-colors.ts';

interface ErrorTextProps {
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** A validation message, placed beside the field that it concerns. */
export function ErrorText({ message, style }: ErrorTextProps): ReactNode {
  const colors = useColors();
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.container, style]}>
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
