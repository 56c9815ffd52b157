import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { layout } from '../styles/layout';

const maxScale = 5;
const doubleTapScale = 2.5;
const minSwipeDistance = 60;

interface ZoomableViewProps {
  /** Called for a sideways swipe while not zoomed, with 1 for the next item and -1 for the previous. */
  onSwipe(step: number): void;
  children: ReactNode;
}

/** Zooms its content with a pinch or a double tap, and pans it with a drag. */
export function ZoomableView({ onSwipe, children }: ZoomableViewProps): ReactElement {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function moveBy(changeX: number, changeY: number): void {
    'worklet';
    const maxX = (size.get().width * (scale.get() - 1)) / 2;
    const maxY = (size.get().height * (scale.get() - 1)) / 2;
    offset.set({
      x: clamp(offset.get().x + changeX, -maxX, maxX),
      y: clamp(offset.get().y + changeY, -maxY, maxY),
    });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, maxScale));
    moveBy(0, 0);
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => {
      scale.set(scale.get() > 1 ? 1 : doubleTapScale);
      moveBy(0, 0);
    });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => moveBy(changeX, changeY))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && scale.get() === 1 && Math.abs(translationX) > minSwipeDistance) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.frame} onLayout={event => size.set(event.nativeEvent.layout)}>
        <Animated.View style={[layout.fill, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
