import type {Alarm} from './alarmContract';

const PULSE_MS = 300;

/** Safari on an iPhone has notifications only for an app added to the home screen. */
const canNotify = 'Notification' in window;

let pending: number | undefined;

// A browser cannot schedule with the system, so this needs the tab to stay open.
export const alarm: Alarm = {
  askPermission: async () => {
    if (canNotify) {
      await Notification.requestPermission();
    }
  },

  schedule: async (at, {title, body}) => {
    clearTimeout(pending);
    if (!canNotify || Notification.permission !== 'granted') {
      return 'denied';
    }
    pending = window.setTimeout(async () => {
      // Phone browsers show notifications only through a service worker.
      await (await navigator.serviceWorker.ready).showNotification(title, {body});
    }, at - Date.now());
    return 'exact';
  },

  cancel: async () => clearTimeout(pending),

  openSettings: async () => undefined,

  buzz: pulses => {
    // Chromium logs an error for a vibration on a page that has not been touched.
    if (navigator.userActivation?.hasBeenActive) {
      navigator.vibrate?.(new Array<number>(pulses * 2 - 1).fill(PULSE_MS));
    }
  },
};
