import InAppBrowser from 'react-native-inappbrowser-reborn';
import {RETURN_ADDRESSES} from '../domain/accounts';
import type {SignInBrowser} from './signInContracts';

/** ASWebAuthenticationSession on iOS and a Custom Tab on Android: providers refuse a web view. */
export const signInBrowser: SignInBrowser = {
  client: 'phone',
  open: async address => {
    const result = await InAppBrowser.openAuth(address, RETURN_ADDRESSES.phone, {
      // Keeps the tab open while the user fetches a code from another app.
      showInRecents: true,
    });
    return result.type === 'success' ? result.url : null;
  },
};
