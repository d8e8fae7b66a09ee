import { nameSafetyCode } from '@call-link/core/crypto/safety-emoji-names.ts';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '../ui/app-text.tsx';
import { SPACING } from '../ui/theme.ts';

interface SafetyCodeViewProps {
  safetyCode: string;
  nameColor: string;
}

/**
 * The five emoji above their names, so that two people can read them to each other. The emoji stay
 * in one row at any text size, as on the caller's page. Only the names wrap.
 */
export function SafetyCodeView({ safetyCode, nameColor }: SafetyCodeViewProps): ReactNode {
  const namedEmoji = nameSafetyCode(safetyCode);
  return (
    <View
      accessible
      role="img"
      aria-label={`Safety code: ${namedEmoji.map(({ name }) => name).join(', ')}`}
    >
      <View testID="safety-code" style={styles.emojiRow}>
        {namedEmoji.map(({ emoji }, index) => (
          <Text key={index} allowFontScaling={false} style={styles.emoji}>
            {emoji}
          </Text>
        ))}
      </View>
      <View style={styles.names}>
        {namedEmoji.map(({ name }, index) => (
          <AppText
            key={index}
            variant="caption"
            isCentered
            style={[styles.name, { color: nameColor }]}
          >
            {/* One word a line makes the item as wide as its longest word, so that none is split. */}
            {name.replaceAll(' ', '\n')}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  emojiRow: { flexDirection: 'row' },
  emoji: { flex: 1, fontSize: 36, lineHeight: 46, textAlign: 'center' },
  names: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, marginTop: SPACING.xs },
  name: {
    flexGrow: 1,
    minWidth: '17%',
    paddingHorizontal: 2,
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '500',
    letterSpacing: -0.2,
  },
});
