import {useEffect} from 'react';
import {AccessibilityInfo, Keyboard, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {hideToast, useToast} from '../stores/toast';
import {makeStyles, radius, space, TOUCH_TARGET} from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const BRIEF_MS = 3000;
const READING_MS = 8000;

/** Clears the tab bar and a screen's bottom bar. */
const LIFT = 80;

const ToastHost = () => {
  const toast = useToast(state => state.toast);
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();

  useEffect(() => {
    if (toast) {
      if (Platform.OS === 'ios') {
        AccessibilityInfo.announceForAccessibility(toast.message);
      }
      const timer = setTimeout(hideToast, toast.action || toast.isError ? READING_MS : BRIEF_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }
  const {message, action, isError} = toast;
  // On Android the whole app makes room for the keyboard.
  const keyboard = Platform.OS === 'ios' ? Keyboard.metrics()?.height : undefined;
  return (
    <View style={[styles.layer, {bottom: keyboard ? keyboard + space.l : bottom + LIFT}]}>
      <View
        role={isError ? 'alert' : 'status'}
        aria-live="polite"
        style={[styles.toast, isError && styles.error, !action && styles.untouchable]}>
        <AppText variant="secondary" tone="onFill" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            label={action.label}
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}>
            <AppText variant="label" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  layer: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    minHeight: TOUCH_TARGET,
    borderRadius: radius.control,
    backgroundColor: colors.toast,
    boxShadow: `0 3px 6px ${colors.deepShadow}`,
  },
  untouchable: {pointerEvents: 'none'},
  error: {backgroundColor: colors.dangerFill},
  message: {flex: 1, paddingHorizontal: space.l, paddingVertical: space.m},
  action: {justifyContent: 'center', paddingHorizontal: space.l},
  actionLabel: {color: colors.toastAction},
}));

export default ToastHost;
