import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PageHeading } from './page-heading.tsx';
import { SPACING } from './theme.ts';

interface EmptyStateProps extends ComponentProps<typeof PageHeading> {
  /** The action that `message` suggests. */
  children?: ReactNode;
}

/** Fills the space of content that is absent or could not be loaded, and says what to do next. */
export function EmptyState({ children, ...heading }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <PageHeading {...heading} />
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
});
