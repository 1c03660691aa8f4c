import notifee, {AlarmType, TriggerType} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import {alignAlarm, pauseRound, resetRound, startRound, useDelivery} from '../stores/roundTimer';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-haptic-feedback', () => ({triggerPattern: jest.fn()}));
jest.mock('./keyValue', () => ({settingsStore: {getItem: () => null, setItem: () => {}}}));

const NOW = 1_800_000_000_000;

const allow = ({notifications = 1, exactAlarms = 1}) =>
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: notifications,
    android: {alarm: exactAlarms},
  });

/** What reaches the native side, after notifee's own validation. */
const scheduled = () =>
  notifee.createTriggerNotification.mock.calls.map(([notification, trigger]) => ({
    title: validateNotification(notification).title,
    ...validateTrigger(trigger),
  }));

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  await resetRound(1);
  jest.clearAllMocks();
});

test.each([
  [1, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE, 'exact'],
  [0, AlarmType.SET_AND_ALLOW_WHILE_IDLE, 'inexact'],
])(
  'with the exact-alarm permission at %i, the alarm manager gets the end time',
  async (exactAlarms, type, delivery) => {
    allow({exactAlarms});
    await startRound();
    expect(scheduled()).toEqual([
      {
        title: 'Time is up',
        type: TriggerType.TIMESTAMP,
        timestamp: NOW + 60_000,
        repeatFrequency: -1,
        alarmManager: {type},
      },
    ]);
    expect(useDelivery.getState().delivery).toBe(delivery);
  },
);

test('with notifications denied, nothing is scheduled until they are allowed', async () => {
  allow({notifications: 0});
  await startRound();
  expect(scheduled()).toEqual([]);
  expect(useDelivery.getState().delivery).toBe('denied');
  allow({});
  await alignAlarm();
  expect(scheduled()).toHaveLength(1);
});

test.each([pauseRound, resetRound])('%p cancels the notification', async stop => {
  allow({});
  await startRound();
  await stop();
  const [[{id}]] = notifee.createTriggerNotification.mock.calls;
  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([[id]]);
});

test('a pause while the permission question is open leaves nothing scheduled', async () => {
  allow({});
  await Promise.all([startRound(), pauseRound()]);
  expect(scheduled()).toEqual([]);
});
