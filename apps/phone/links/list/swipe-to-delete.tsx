import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { SPACING } from '../../ui/theme.ts';
import { useColors } from '../../ui/use-colors.ts';

/** A shorter movement is still a tap. */
const SWIPE_START_DISTANCE = 10;
const DELETE_DISTANCE = 72;

interface SwipeToDeleteProps {
  /** Called when a swipe to the left is released beyond `DELETE_DISTANCE`. */
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const colors = useColors();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  // The responder holds the state of a gesture, so it is created once and reads the latest callback.
  const onDeleteRef = useRef(onDelete);
  useEffect(() => {
    onDeleteRef.current = onDelete;
  });

  const [panResponder] = useState(() => {
    function resetPosition(): void {
      Animated.timing(translateX, { toValue: 0, duration: 200, useNativeDriver: true }).start(
        ({ finished }) => {
          if (finished) setIsSwiping(false);
        },
      );
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        dx < -SWIPE_START_DISTANCE && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderGrant: () => setIsSwiping(true),
      onPanResponderMove: (_, { dx }) => translateX.setValue(Math.min(dx, 0)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: resetPosition,
      onPanResponderRelease: (_, { dx }) => {
        resetPosition();
        if (dx < -DELETE_DISTANCE) onDeleteRef.current();
      },
    });
  });

  return (
    <View style={styles.container} {...panResponder.panHandlers}>
      {isSwiping && (
        <View
          style={[StyleSheet.absoluteFill, styles.action, { backgroundColor: colors.dangerSolid }]}
        >
          <Trash size={24} color={colors.onSolid} />
        </View>
      )}
      <Animated.View style={{ backgroundColor: colors.surface, transform: [{ translateX }] }}>
        {children}
      </Animated.View>
      {/* Keeps the end of a swipe from also pressing the row. */}
      {isSwiping && <View style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  action: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: SPACING.xl },
});
