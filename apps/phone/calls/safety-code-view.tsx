import { nameSafetyCode } from '@call-link/core/crypto/safety-emoji-names.ts';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '../ui/app-text.tsx';
import { SPACING } from '../ui/theme.ts';
import { useFontScale } from '../ui/use-font-scale.ts';

const ITEM_BASE_WIDTH = 48;

interface SafetyCodeViewProps {
  safetyCode: string;
  nameColor: string;
}

/** The five emoji, each with its name, so that two people can read them to each other. */
export function SafetyCodeView({ safetyCode, nameColor }: SafetyCodeViewProps): ReactNode {
  const flexBasis = ITEM_BASE_WIDTH * useFontScale();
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
        <View key={index} style={[styles.item, { flexBasis }]}>
          <Text allowFontScaling={false} style={styles.emoji}>
            {emoji}
          </Text>
          <AppText variant="caption" isCentered style={[styles.name, { color: nameColor }]}>
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  code: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACING.md },
  item: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs },
  emoji: { fontSize: 36, lineHeight: 46 },
  name: { fontSize: 11, lineHeight: 14, fontWeight: '500', letterSpacing: -0.2 },
});
