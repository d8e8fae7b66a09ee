import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TestRingGroup } from '../test-ring/test-ring-group.tsx';
import { AppText } from '../ui/app-text.tsx';
import { Group } from '../ui/group.tsx';
import { PageHeading } from '../ui/page-heading.tsx';
import { Screen } from '../ui/screen.tsx';
import { useServices } from '../ui/services-context.ts';
import { SPACING } from '../ui/theme.ts';
import { FOCUS_GUIDES } from './focus-guides.ts';

export function FocusGuideScreen(): ReactNode {
  const { platform } = useServices();
  const { modeName, introduction, steps, footnote } = FOCUS_GUIDES[platform.os];
  return (
    <Screen>
      <PageHeading icon={Moon} title={modeName} message={introduction} />
      <Group footer={footnote}>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <AppText variant="label" color="accent" isTabular>
              {index + 1}
            </AppText>
            <AppText variant="callout" style={styles.stepText}>
              {step}
            </AppText>
          </View>
        ))}
      </Group>
      <TestRingGroup />
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  stepText: { flex: 1 },
});
