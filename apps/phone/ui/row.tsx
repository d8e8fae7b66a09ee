/** The rows of a `Group`. */
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { AppText } from './app-text.tsx';
import { IconBadge } from './icon-badge.tsx';
import { SPACING, type ColorName, type Tone } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useColors } from './use-colors.ts';

interface RowContentProps {
  label: string;
  /** A second line below the label. */
  detail?: string | undefined;
  /** A short current value, shown after the label. */
  value?: string | undefined;
  icon?: LucideIcon;
  tone?: Tone;
}

function getAccessibleName({ label, value, detail }: RowContentProps): string {
  return [label, value, detail].filter(Boolean).join(', ');
}

function RowContent({
  label,
  detail,
  value,
  icon,
  tone,
  labelColor,
}: RowContentProps & { labelColor?: ColorName }): ReactNode {
  return (
    <>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <AppText color={labelColor} style={styles.shrinking}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText color="secondaryText" style={styles.shrinking}>
              {value}
            </AppText>
          )}
        </View>
        {detail !== undefined && (
          <AppText variant="footnote" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
    </>
  );
}

/** A row that only informs, or that holds a control of its own in `children`. */
export function Row({
  children,
  ...content
}: RowContentProps & { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <RowContent {...content} />
      {children}
    </View>
  );
}

interface PressableRowProps extends RowContentProps {
  onPress: () => void;
  isDisabled?: boolean;
  testID?: string;
}

/** A row that opens another screen. */
export function NavigationRow({
  onPress,
  isDisabled,
  testID,
  ...content
}: PressableRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      label={getAccessibleName(content)}
      feedback="fill"
      onPress={onPress}
      isDisabled={isDisabled}
      testID={testID}
      style={styles.row}
    >
      <RowContent {...content} />
      <ChevronRight size={18} color={colors.secondaryText} />
    </Touchable>
  );
}

/** A row that performs an action. Its label takes the color of `tone`. */
export function ActionRow({
  onPress,
  isDisabled,
  testID,
  tone = 'accent',
  ...content
}: PressableRowProps): ReactNode {
  return (
    <Touchable
      label={getAccessibleName(content)}
      feedback="fill"
      onPress={onPress}
      isDisabled={isDisabled}
      testID={testID}
      style={styles.row}
    >
      <RowContent {...content} tone={tone} labelColor={tone} />
    </Touchable>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...content }: RadioRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={getAccessibleName(content)}
      feedback="fill"
      onPress={onSelect}
      style={styles.row}
    >
      <RowContent {...content} />
      {isSelected && <Check size={22} strokeWidth={2.5} color={colors.accent} />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Row {...content}>
      <Switch
        aria-label={content.label}
        value={isOn}
        onValueChange={onChange}
        disabled={isDisabled}
        hitSlop={SPACING.sm}
        trackColor={{ false: colors.separator, true: colors.accentSolid }}
        thumbColor={colors.onSolid}
        style={styles.switch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  shrinking: { flexShrink: 1, maxWidth: '100%' },
  // React Native aligns an iOS switch to the top of its parent unless told otherwise.
  switch: { alignSelf: 'center' },
});
