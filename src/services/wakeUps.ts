import {AppState} from 'react-native';
import {onReconnect} from '../platform/network';

/** Calls the listener at the moments worth trying the network again: reconnect and foreground. */
export const onWakeUp = (listener: () => void): (() => void) => {
  const stopNetwork = onReconnect(listener);
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => {
    stopNetwork();
    foreground.remove();
  };
};
