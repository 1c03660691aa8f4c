import {useEffect, useMemo} from 'react';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {useSharedValue, withDecay, withTiming, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  AT_REST,
  LARGEST_SCALE,
  reachOf,
  withinBounds,
  zoomedAbout,
  type Size,
  type Zoom,
} from '../../domain/zoom';

const DOUBLE_TAP_SCALE = 2.5;
/** Fingers may squeeze it this far; it springs back when they lift. */
const SMALLEST_SCALE = 0.7;
const SETTLE = {duration: 180};

/** A swipe closes when its distance, plus where its speed would carry it, passes this. */
const CLOSING_DISTANCE = 140;
const CARRY_SECONDS = 0.1;

export interface ZoomControl {
  gesture: ComposedGesture;
  scale: SharedValue<number>;
  x: SharedValue<number>;
  y: SharedValue<number>;
  /** How far a picture at rest is pulled down, towards closing. */
  pull: SharedValue<number>;
}

/**
 * Pinch, pan, double tap and swipe down for a picture centred on the screen, on the UI thread.
 * A new `picture` or `screen` object puts it back at rest.
 */
export const useZoom = (picture: Size, screen: Size, onSwipedDown: () => void): ZoomControl => {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const pull = useSharedValue(0);
  const isPinching = useSharedValue(false);
  const isPulling = useSharedValue(false);

  useEffect(() => {
    scale.value = withTiming(1, SETTLE);
    x.value = withTiming(0, SETTLE);
    y.value = withTiming(0, SETTLE);
  }, [picture, screen, scale, x, y]);

  const gesture = useMemo(() => {
    const current = (): Zoom => {
      'worklet';
      return {scale: scale.value, x: x.value, y: y.value};
    };
    const jumpTo = (zoom: Zoom): void => {
      'worklet';
      scale.value = zoom.scale;
      x.value = zoom.x;
      y.value = zoom.y;
    };
    const settleAt = (wanted: Zoom): void => {
      'worklet';
      const zoom = withinBounds(wanted, picture, screen);
      scale.value = withTiming(zoom.scale, SETTLE);
      x.value = withTiming(zoom.x, SETTLE);
      y.value = withTiming(zoom.y, SETTLE);
    };
    const about = (newScale: number, screenX: number, screenY: number): Zoom => {
      'worklet';
      return zoomedAbout(
        current(),
        newScale,
        screenX - screen.width / 2,
        screenY - screen.height / 2,
      );
    };

    // Bounds wait until the fingers lift: they would pull the picture out from under them.
    const pinch = Gesture.Pinch()
      .onStart(() => {
        isPinching.value = true;
        isPulling.value = false;
        pull.value = withTiming(0, SETTLE);
      })
      .onChange(({scaleChange, focalX, focalY}) => {
        const wanted = Math.min(LARGEST_SCALE, Math.max(SMALLEST_SCALE, scale.value * scaleChange));
        jumpTo(about(wanted, focalX, focalY));
      })
      .onEnd(() => {
        isPinching.value = false;
        settleAt(current());
      });

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onStart(({numberOfPointers}) => {
        isPulling.value = numberOfPointers === 1 && scale.value <= 1 && !isPinching.value;
      })
      .onChange(({changeX, changeY, translationY, numberOfPointers}) => {
        const moved = {scale: scale.value, x: x.value + changeX, y: y.value + changeY};
        if (isPulling.value && numberOfPointers === 1) {
          pull.value = Math.max(0, translationY);
        } else {
          jumpTo(isPinching.value ? moved : withinBounds(moved, picture, screen));
        }
      })
      .onEnd(({velocityX, velocityY}, isComplete) => {
        const carried = pull.value + velocityY * CARRY_SECONDS;
        if (isComplete && isPulling.value && pull.value > 0 && carried > CLOSING_DISTANCE) {
          scheduleOnRN(onSwipedDown);
          return;
        }
        pull.value = withTiming(0, SETTLE);
        const reach = reachOf(scale.value, picture, screen);
        if (scale.value > 1 && Math.abs(x.value) <= reach.x && Math.abs(y.value) <= reach.y) {
          x.value = withDecay({velocity: velocityX, clamp: [-reach.x, reach.x]});
          y.value = withDecay({velocity: velocityY, clamp: [-reach.y, reach.y]});
        } else {
          settleAt(current());
        }
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onEnd((tap, isComplete) => {
        if (isComplete) {
          settleAt(scale.value > 1 ? AT_REST : about(DOUBLE_TAP_SCALE, tap.x, tap.y));
        }
      });

    return Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan));
  }, [picture, screen, onSwipedDown, scale, x, y, pull, isPinching, isPulling]);

  return {gesture, scale, x, y, pull};
};
