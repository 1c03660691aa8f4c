import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, useWindowDimensions, View} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, radius, space} from '../theme';
import AppText from './AppText';

const FADE_MS = 140;

interface Props {
  visible: boolean;
  title: string;
  /** Android's back button, Escape or a tap outside. */
  onCancel: () => void;
  /** Once it has faded out. iOS cannot present anything else before then. */
  onHidden?: () => void;
  /** Set while it holds typed text, so that a stray tap outside loses nothing. */
  holdsInput?: boolean;
  /** Drawn in place, with no native window. Only for a dialog at the app's root. */
  inPlace?: boolean;
  actions: ReactNode;
  children?: ReactNode;
}

const Dialog = ({
  visible,
  title,
  onCancel,
  onHidden,
  holdsInput,
  inPlace,
  actions,
  children,
}: Props) => {
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  const marginTop = top + space.s;
  return (
    <Modal
      coverScreen={!inPlace}
      style={{marginTop, marginBottom: bottom + space.s}}
      isVisible={visible}
      aria-label={title}
      onBackdropPress={holdsInput ? undefined : onCancel}
      onBackButtonPress={onCancel}
      onModalHide={onHidden}
      deviceWidth={width}
      deviceHeight={height}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_MS}
      animationOutTiming={FADE_MS}
      backdropTransitionInTiming={FADE_MS}
      backdropTransitionOutTiming={1}
      backdropOpacity={0.5}>
      {/* The modal's own avoidKeyboard does nothing on Android. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={marginTop}
        style={styles.room}>
        <View style={styles.card}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {children}
            <View style={styles.actions}>{actions}</View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = makeStyles(colors => ({
  room: {flex: 1, justifyContent: 'center', pointerEvents: 'box-none'},
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    borderRadius: radius.dialog,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 8px ${colors.deepShadow}`,
  },
  content: {gap: space.l, padding: space.xl},
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.s},
}));

export default Dialog;
