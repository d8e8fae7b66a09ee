import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text.tsx';
import { IconBadge } from './icon-badge.tsx';
import { SPACING, type Tone } from './theme.ts';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
  /** The action that `message` suggests. */
  children?: ReactNode;
}

/** Fills the space of content that is absent or could not be loaded. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} size="large" />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText variant="callout" color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  texts: { alignSelf: 'stretch', gap: SPACING.xs },
});
