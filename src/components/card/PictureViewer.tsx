import {useMemo, useState, type ReactNode} from 'react';
import {Modal, StatusBar, StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector, GestureHandlerRootView} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {cardSizeIn, type Size} from '../../domain/zoom';
import {makeStyles, radius, space} from '../../theme';
import {CARD_COLORS} from '../../theme/cardColors';
import IconButton from '../IconButton';
import {useZoom} from './useZoom';

/** The black behind the picture has faded away once it is pulled this far. */
const FADING_DISTANCE = 500;

interface Props {
  title: string;
  /** Draws the picture to fit a room. */
  draw: (room: Size) => ReactNode;
  /** How far `draw` turns it. */
  degrees: number;
  controls: ReactNode;
  onClose: () => void;
}

const PictureViewer = ({title, draw, degrees, controls, onClose}: Props) => {
  const styles = useStyles();
  const {top, right, bottom} = useSafeAreaInsets();
  // On Android the modal reaches under the system bars, which the window's size may leave out.
  const [{width, height}, setSize] = useState<Size>(useWindowDimensions());
  const screen = useMemo(() => ({width, height}), [width, height]);
  const room = useMemo(
    () => ({width: width - 2 * space.s, height: height - 2 * Math.max(top, bottom, space.s)}),
    [width, height, top, bottom],
  );
  const picture = useMemo(() => {
    const card = cardSizeIn(room, degrees);
    return degrees % 180 === 0 ? card : {width: card.height, height: card.width};
  }, [room, degrees]);

  const {gesture, scale, x, y, pull} = useZoom(picture, screen, onClose);
  const moved = useAnimatedStyle(() => ({
    transform: [{translateX: x.value}, {translateY: y.value + pull.value}, {scale: scale.value}],
  }));
  const faded = useAnimatedStyle(() => ({opacity: Math.max(0, 1 - pull.value / FADING_DISTANCE)}));

  return (
    <Modal
      aria-label={`Picture of ${title}`}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      {/* A modal is a window of its own on Android, which the app's gesture root does not reach. */}
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}
        style={styles.root}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, faded]} />
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.stage}>
            <Animated.View style={moved}>{draw(room)}</Animated.View>
          </View>
        </GestureDetector>
        <IconButton
          label="Close the picture"
          icon="close"
          tone="onFill"
          onPress={onClose}
          style={[styles.close, {top: top + space.m, right: right + space.m}]}
        />
        <View style={[styles.controls, {bottom: bottom + space.xl}]}>{controls}</View>
      </GestureHandlerRootView>
    </Modal>
  );
};

const useStyles = makeStyles(colors => ({
  root: {flex: 1},
  backdrop: {backgroundColor: colors.scrim},
  stage: {flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  close: {
    position: 'absolute',
    borderRadius: radius.round,
    backgroundColor: CARD_COLORS.viewerButton,
  },
  controls: {position: 'absolute', alignSelf: 'center'},
}));

export default PictureViewer;
