/** The inset groups in which screens arrange their rows and fields. */
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from './app-text.tsx';
import { ErrorText } from './error-text.tsx';
import { RADIUS, SPACING } from './theme.ts';
import { useColors } from './use-colors.ts';

export function GroupTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="label" color="secondaryText" style={styles.inset}>
      {children}
    </AppText>
  );
}

function Separator(): ReactNode {
  const colors = useColors();
  return <View style={[styles.separator, { backgroundColor: colors.separator }]} />;
}

interface GroupProps {
  title?: string;
  /** A hint below the group. */
  footer?: string;
  /** A validation message, shown in place of `footer`. */
  error?: string | undefined;
  children: ReactNode;
}

/** A titled surface that draws a separator between its children. */
export function Group({ title, footer, error, children }: GroupProps): ReactNode {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && <GroupTitle>{title}</GroupTitle>}
      <View style={[styles.surface, { backgroundColor: colors.surface }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </View>
      {error !== undefined && <ErrorText message={error} style={styles.inset} />}
      {error === undefined && footer !== undefined && (
        <AppText variant="footnote" color="secondaryText" style={styles.inset}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

interface GroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list, drawn as its part of a group. */
export function GroupCell({ isFirst, isLast, children }: GroupCellProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.surface },
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}
    >
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}

/** A padded surface for content that is not a list of rows. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  inset: { paddingHorizontal: SPACING.lg },
  surface: { borderRadius: RADIUS.group, overflow: 'hidden' },
  separator: { height: StyleSheet.hairlineWidth, marginHorizontal: SPACING.lg },
  cell: { overflow: 'hidden' },
  firstCell: { borderTopLeftRadius: RADIUS.group, borderTopRightRadius: RADIUS.group },
  lastCell: { borderBottomLeftRadius: RADIUS.group, borderBottomRightRadius: RADIUS.group },
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.group },
});
