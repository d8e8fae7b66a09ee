import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/app-text.tsx';
import { SPACING } from '../ui/theme.ts';
import { useColors } from '../ui/use-colors.ts';

export interface Feature {
  icon: LucideIcon;
  title: string;
  description: string;
}

/** The short explained points of a first-launch screen. */
export function FeatureList({ features }: { features: Feature[] }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.list}>
      {features.map(({ icon: Icon, title, description }) => (
        <View key={title} accessible style={styles.feature}>
          <Icon size={30} strokeWidth={1.7} color={colors.accent} />
          <View style={styles.texts}>
            <AppText variant="label">{title}</AppText>
            <AppText variant="callout" color="secondaryText">
              {description}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'stretch', gap: SPACING.xl, paddingTop: SPACING.xl },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1 },
});
