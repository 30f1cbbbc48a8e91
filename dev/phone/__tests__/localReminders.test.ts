import notifee from '@notifee/react-native';
import {localReminders} from '../localReminders';

jest.mock('@notifee/react-native', () => ({
  requestPermission: jest.fn(async () => ({authorizationStatus: 1})),
  createChannel: async ({id}) => id,
  createTriggerNotification: jest.fn(),
  AlarmType: {SET_AND_ALLOW_WHILE_IDLE: 1},
  AuthorizationStatus: {AUTHORIZED: 1},
  RepeatFrequency: {DAILY: 1},
  TriggerType: {TIMESTAMP: 0},
}));

const TEXT = {title: 'Daily challenge', body: 'A new scramble is ready.'};

beforeEach(() =>
  jest.useFakeTimers({now: new Date(2027, 0, 31, 18, 30, 20)}).clearAllMocks(),
);
afterEach(() => jest.useRealTimers());

test.each([
  ['18:31', new Date(2027, 0, 31, 18, 31)],
  ['18:30', new Date(2027, 1, 1, 18, 30)],
  ['00:00', new Date(2027, 1, 1, 0, 0)],
])('a reminder for %s is first due in the future', async (time, due) => {
  expect(await localReminders.schedule(time, TEXT)).toBe(true);
  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining(TEXT),
    expect.objectContaining({timestamp: due.getTime()}),
  );
});

test('schedules nothing when notifications are refused', async () => {
  notifee.requestPermission.mockResolvedValueOnce({authorizationStatus: 0});
  expect(await localReminders.schedule('09:00', TEXT)).toBe(false);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});
