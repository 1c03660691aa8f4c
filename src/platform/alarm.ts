import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import {triggerPattern} from 'react-native-haptic-feedback';
import type {Alarm} from './alarmContract';

const ID = 'round-timer';
const PULSE_MS = 300;

// notifee warns when a notification is delivered in the background and nothing listens.
notifee.onBackgroundEvent(async () => undefined);

export const alarm: Alarm = {
  askPermission: async () => {
    await notifee.requestPermission();
  },

  schedule: async (at, words) => {
    const settings = await notifee.getNotificationSettings();
    if (settings.authorizationStatus < AuthorizationStatus.AUTHORIZED) {
      return 'denied';
    }
    const channelId = await notifee.createChannel({
      id: ID,
      name: 'Round timer',
      importance: AndroidImportance.HIGH,
      sound: 'default',
      vibration: true,
    });
    // Without the permission, notifee drops an exact alarm and reports no error.
    const isExact = settings.android.alarm !== AndroidNotificationSetting.DISABLED;
    if (at > Date.now()) {
      await notifee.createTriggerNotification(
        {
          id: ID,
          ...words,
          android: {channelId, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
          ios: {sound: 'default'},
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: at,
          // The default, WorkManager, waits until a locked phone next wakes.
          alarmManager: {
            type: isExact
              ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
              : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
          },
        },
      );
    }
    return isExact ? 'exact' : 'inexact';
  },

  cancel: () => notifee.cancelTriggerNotification(ID),

  openSettings: () => notifee.openAlarmPermissionSettings(),

  buzz: pulses =>
    triggerPattern(
      Array.from({length: pulses}, (_, pulse) => ({
        time: pulse * PULSE_MS * 2,
        type: 'continuous',
        duration: PULSE_MS,
        intensity: 1,
      })),
      {enableVibrateFallback: true},
    ),
};
