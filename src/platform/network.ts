import NetInfo from '@react-native-community/netinfo';

// Whether we are online is judged by our own API's answers, so NetInfo probes no other host.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Calls the listener each time the device regains a network. */
export const onReconnect = (listener: () => void): (() => void) => {
  let wasConnected = true;
  return NetInfo.addEventListener(({isConnected}) => {
    if (isConnected && !wasConnected) {
      listener();
    }
    wasConnected = isConnected !== false;
  });
};
