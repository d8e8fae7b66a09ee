import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text.tsx';
import { IconBadge } from './icon-badge.tsx';
import { SPACING, type Tone } from './theme.ts';

interface PageHeadingProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  titleVariant?: 'title' | 'largeTitle';
  message: string;
}

/** The icon, title and explanation that open a screen. */
export function PageHeading({
  icon,
  tone,
  title,
  titleVariant = 'title',
  message,
}: PageHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <IconBadge icon={icon} tone={tone} size="large" />
      <AppText role="heading" variant={titleVariant} isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText variant="callout" color="secondaryText" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: 'stretch', alignItems: 'center', gap: SPACING.xs },
  title: { marginTop: SPACING.sm },
});
