import { nameSafetyCode } from '@call-link/core/crypto/safety-emoji-names.ts';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '../ui/app-text.tsx';
import { SPACING } from '../ui/theme.ts';

interface SafetyCodeViewProps {
  safetyCode: string;
  nameColor: string;
}

/** The five emoji, each with its name, so that two people can read them to each other. */
export function SafetyCodeView({ safetyCode, nameColor }: SafetyCodeViewProps): ReactNode {
  const namedEmoji = nameSafetyCode(safetyCode);
  return (
    <View
      accessible
      role="img"
      aria-label={`Safety code: ${namedEmoji.map(({ name }) => name).join(', ')}`}
      testID="safety-code"
      style={styles.code}
    >
      {namedEmoji.map(({ emoji, name }, index) => (
        <View key={index} style={styles.item}>
          <Text allowFontScaling={false} style={styles.emoji}>
            {emoji}
          </Text>
          <AppText variant="caption" isCentered style={[styles.name, { color: nameColor }]}>
            {/* One word a line makes the item as wide as its longest word, so that none is split. */}
            {name.replaceAll(' ', '\n')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  code: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: SPACING.md,
  },
  item: { minWidth: '17%', alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 2 },
  emoji: { fontSize: 36, lineHeight: 46 },
  name: { fontSize: 11, lineHeight: 14, fontWeight: '500', letterSpacing: -0.2 },
});
