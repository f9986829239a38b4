import {Fragment, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {SPACING} from '../theme/tokens';

/** Greater than that of a nested pan gesture, which therefore takes precedence. */
const ACTIVATION_DISTANCE = 24;
const MIN_SWIPE_DISTANCE = 48;

/** -1 for the previous item, 1 for the next. */
export type Direction = -1 | 1;

interface Props {
  onSwipe: (direction: Direction) => void;
  children: ReactNode;
}

/** A column of cards that pages on a horizontal swipe. A vertical drag still scrolls. */
export function SwipeArea({onSwipe, children}: Props): ReactElement {
  // Remounting `children` discards the press that a mouse would complete at the end of its drag.
  const [dragCount, setDragCount] = useState(0);
  const swipe = Gesture.Pan()
    .withTestId('period-swipe')
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({translationX}, isCompleted) => {
      setDragCount(count => count + 1);
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.column}>
        <Fragment key={dragCount}>{children}</Fragment>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  column: {gap: SPACING.gap},
});
