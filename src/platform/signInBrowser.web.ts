import {RETURN_ADDRESSES} from '../domain/accounts';
import {Refusal} from '../domain/errors';
import type {SignInBrowser} from './signInContracts';

const WATCH_EVERY_MS = 150;

const endingOf = (popup: Window): string | null => {
  try {
    return popup.location.pathname === RETURN_ADDRESSES.browser ? popup.location.href : null;
  } catch {
    // It is still on the provider's site, whose address a browser keeps from us.
    return null;
  }
};

export const signInBrowser: SignInBrowser = {
  client: 'browser',
  open: async address => {
    const popup = window.open(address, '_blank', 'popup,width=480,height=680');
    if (!popup) {
      throw new Refusal('The browser blocked the sign-in window. Allow pop-ups and try again.');
    }
    let ending: string | null = null;
    while (ending === null && !popup.closed) {
      await new Promise(resolve => setTimeout(resolve, WATCH_EVERY_MS));
      ending = endingOf(popup);
    }
    popup.close();
    return ending;
  },
};
