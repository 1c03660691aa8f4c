import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {useEffect, type ReactNode} from 'react';
import {BackHandler, Keyboard, Platform, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, radius, READING_WIDTH, space} from '../theme';
import AppText from './AppText';
import BottomBar from './BottomBar';
import IconButton from './IconButton';
import SheetScroll from './SheetScroll';
import type {SheetControl} from './useSheet';

const TALL = ['92%'];
const SLIDE = {duration: 220};

interface Props {
  control: SheetControl;
  title: string;
  /** The sheet opens when it mounts. Unmount it here, once it has slid away. */
  onClosed: () => void;
  /** `fit` is as high as its content. `tall` pins the footer. `list` is tall and scrolls nothing. */
  size?: 'fit' | 'tall' | 'list';
  /** No gutter, for `MenuRow`s. */
  flush?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessibilityLabel="Dismiss"
  />
);

const Background = ({style}: BottomSheetBackgroundProps) => (
  <View style={[style, useStyles().background]} />
);

const Sheet = ({control, title, onClosed, size = 'fit', flush, footer, children}: Props) => {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();

  useEffect(() => {
    Keyboard.dismiss();
    control.modal.current?.present();
    if (Platform.OS === 'android') {
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        control.close();
        return true;
      });
      return () => back.remove();
    }
  }, [control]);

  const handleDismiss = (): void => {
    onClosed();
    control.afterClose.current?.();
  };

  const header = (
    <View style={styles.header}>
      <AppText variant="title" role="heading" numberOfLines={2} style={styles.grow}>
        {title}
      </AppText>
      <IconButton label="Close" icon="close" tone="secondaryText" onPress={control.close} />
    </View>
  );
  const body = <View style={!flush && styles.body}>{children}</View>;
  const foot = footer ? <BottomBar>{footer}</BottomBar> : <View style={{height: bottom}} />;

  return (
    <BottomSheetModal
      ref={control.modal}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableDynamicSizing={size === 'fit'}
      snapPoints={size === 'fit' ? undefined : TALL}
      maxDynamicContentSize={height * 0.88}
      topInset={top}
      animationConfigs={SLIDE}
      keyboardBlurBehavior="restore"
      android_keyboardInputMode="adjustResize"
      // An accessible sheet would be one element, hiding its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      style={{marginHorizontal: Math.max(0, (width - READING_WIDTH) / 2)}}>
      {size === 'fit' ? (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View role="dialog" aria-label={title} aria-modal>
            {header}
            {body}
            {foot}
          </View>
        </BottomSheetScrollView>
      ) : (
        <View role="dialog" aria-label={title} aria-modal style={styles.grow}>
          {header}
          {size === 'list' ? (
            <View style={styles.grow}>{children}</View>
          ) : (
            <SheetScroll>{body}</SheetScroll>
          )}
          {foot}
        </View>
      )}
    </BottomSheetModal>
  );
};

const useStyles = makeStyles(colors => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    paddingRight: space.s,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  grow: {flex: 1},
  body: {gap: space.l, padding: space.l},
}));

export default Sheet;
