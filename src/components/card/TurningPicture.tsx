import {Image, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, useDerivedValue, withTiming} from 'react-native-reanimated';
import {cardSizeIn, type Size} from '../../domain/zoom';
import {CORNER_SHARE} from './CardPlaceholder';

const TURN = {duration: 220};

interface Props {
  uri: string;
  /** Of the face that it shows. */
  name: string;
  /** The picture fits in here at every angle. */
  room: Size;
  degrees: number;
  onBroken: () => void;
}

/** A card's whole picture, never cropped or stretched, which turns smoothly to `degrees`. */
const TurningPicture = ({uri, name, room, degrees, onBroken}: Props) => {
  const upright = cardSizeIn(room, 0);
  const angle = useDerivedValue(() => withTiming(degrees, TURN), [degrees]);
  const turned = useAnimatedStyle(() => ({
    transform: [
      {rotate: `${angle.value}deg`},
      {scale: cardSizeIn(room, angle.value).height / upright.height},
    ],
  }));
  return (
    <Animated.View testID="card-picture" style={[upright, turned]}>
      <Image
        source={{uri}}
        accessible
        aria-label={name}
        resizeMode="contain"
        // Android would decode it at the view's size, which blurs once it is zoomed.
        resizeMethod="none"
        fadeDuration={0}
        onError={onBroken}
        style={[styles.picture, {borderRadius: upright.width * CORNER_SHARE}]}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({picture: {width: '100%', height: '100%'}});

export default TurningPicture;
