import {useEffect, useRef, type ReactNode} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

interface Props {
  /** It swells briefly each time this changes. */
  beat: number;
  children: ReactNode;
}

const Pulse = ({beat, children}: Props) => {
  const scale = useSharedValue(1);
  const shownBeat = useRef(beat);
  useEffect(() => {
    if (shownBeat.current !== beat) {
      shownBeat.current = beat;
      scale.set(withSequence(withTiming(1.15, {duration: 70}), withTiming(1, {duration: 130})));
    }
  }, [beat, scale]);
  const style = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
  return <Animated.View style={style}>{children}</Animated.View>;
};

export default Pulse;
