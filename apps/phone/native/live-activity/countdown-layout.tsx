import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { LiveActivityContent } from '../../live-activity/live-activities.ts';

export interface CountdownProps extends LiveActivityContent {
  accentColors: Record<LiveActivityEnvironment['colorScheme'], string>;
}

/**
 * The Live Activity on the Lock Screen and in the Dynamic Island. The `widget` directive turns this
 * function into a string for the widget extension, so it can use only its parameters and Expo UI.
 */
export function renderCountdown(
  props: CountdownProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const now = Date.now();
  // The system renders again at the stale date, which is `expiresAt`, even while the app is closed.
  const isExpired = environment.isStale === true || props.expiresAt <= now;

  function renderIcon(color: string, size: number): ReactElement {
    return (
      <Image systemName={props.safetyCode ? 'phone.fill' : 'link'} color={color} size={size} />
    );
  }

  // A timer text takes all the width that it is offered, so it needs a limit.
  function renderTime(size: number, maxWidth: number): ReactElement {
    const modifiers = [
      font({ size, weight: 'semibold' }),
      monospacedDigit(),
      lineLimit(1),
      minimumScaleFactor(0.6),
      multilineTextAlignment('trailing'),
      frame({ maxWidth, alignment: 'trailing' }),
    ];
    if (isExpired) return <Text modifiers={modifiers}>Expired</Text>;
    const timerInterval = { lower: new Date(now), upper: new Date(props.expiresAt) };
    return <Text timerInterval={timerInterval} countsDown modifiers={modifiers} />;
  }

  const name = (
    <Text modifiers={[font({ size: 17, weight: 'semibold' }), lineLimit(2)]}>{props.linkName}</Text>
  );
  const safetyCodeRow = props.safetyCode ? (
    <HStack>
      <Text
        modifiers={[
          font({ size: 15 }),
          foregroundStyle({ type: 'hierarchical', style: 'secondary' }),
        ]}
      >
        Safety code
      </Text>
      <Spacer />
      <Text modifiers={[font({ size: 28 })]}>{props.safetyCode}</Text>
    </HStack>
  ) : undefined;
  // The Dynamic Island is black in both color schemes.
  const islandIcon = renderIcon(props.accentColors.dark, 15);

  return {
    banner: (
      <VStack spacing={12} modifiers={[padding({ all: 16 })]}>
        <HStack spacing={12}>
          {renderIcon(props.accentColors[environment.colorScheme], 22)}
          {name}
          <Spacer />
          {renderTime(28, 140)}
        </HStack>
        {safetyCodeRow}
      </VStack>
    ),
    compactLeading: islandIcon,
    compactTrailing: renderTime(14, 60),
    minimal: islandIcon,
    expandedLeading: renderIcon(props.accentColors.dark, 22),
    expandedCenter: name,
    expandedTrailing: renderTime(17, 90),
    expandedBottom: safetyCodeRow,
  };
}
