import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ENTRY_OFFSET_PT = 480;
const DISMISS_DISTANCE_PT = 90;
const DISMISS_VELOCITY_PT_PER_S = 900;
const HEADER_HEIGHT_PT = 64;
const SETTLE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

interface SheetMotionOptions {
  /** A sheet whose content scrolls is dragged by its header only. */
  readonly isScrollable: boolean;
  readonly onClose: () => void;
}

interface SheetMotion {
  readonly isEntering: boolean;
  readonly dragGesture: PanGesture;
  readonly panelStyle: AnimatedStyle<ViewStyle>;
  readonly scrimStyle: AnimatedStyle<ViewStyle>;
}

/** Slides a sheet in and lets a drag dismiss it. Reanimated skips the slide under Reduce Motion. */
export function useSheetMotion({ isScrollable, onClose }: SheetMotionOptions): SheetMotion {
  const offset = useSharedValue(ENTRY_OFFSET_PT);
  const [isEntering, setIsEntering] = useState(true);
  useEffect(() => {
    offset.set(withTiming(0, SETTLE_TIMING));
    const timer = setTimeout(() => setIsEntering(false), SETTLE_TIMING.duration);
    return () => clearTimeout(timer);
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .failOffsetX([-20, 20])
    .hitSlop(isScrollable ? { top: 0, height: HEADER_HEIGHT_PT } : 0)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      const isDismissed =
        translationY > DISMISS_DISTANCE_PT || velocityY > DISMISS_VELOCITY_PT_PER_S;
      if (isDismissed) scheduleOnRN(onClose);
      // A dismissed sheet returns too, in case `onClose` asks a question and keeps it open.
      offset.set(withDelay(isDismissed ? SETTLE_TIMING.duration : 0, withTiming(0, SETTLE_TIMING)));
    });

  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  const scrimStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity: 1 - offset.get() / ENTRY_OFFSET_PT,
  }));
  return { isEntering, dragGesture, panelStyle, scrimStyle };
}
