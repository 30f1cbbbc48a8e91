import AudioRecord from 'react-native-audio-record';
import {createMicrophone} from '../microphone';

jest.mock('react-native-audio-record', () => ({
  init: jest.fn(),
  on: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => jest.useRealTimers());

const record = (...bytes) =>
  AudioRecord.on.mock.lastCall[1](Buffer.from(bytes).toString('base64'));

test('gives little-endian samples', () => {
  const listener = jest.fn();
  createMicrophone().listen(listener);
  record(0x01, 0x02, 0x00, 0x80);
  expect(listener).toHaveBeenCalledWith(Int16Array.of(0x0201, -0x8000));
});

test('records once, until the last listener leaves', () => {
  const microphone = createMicrophone();
  const stops = [microphone.listen(jest.fn()), microphone.listen(jest.fn())];
  stops[0]();
  expect(AudioRecord.stop).not.toHaveBeenCalled();
  stops[1]();
  jest.advanceTimersByTime(10_000);
  expect(AudioRecord.start).toHaveBeenCalledTimes(1);
  expect(AudioRecord.stop).toHaveBeenCalledTimes(1);
});

test('restarts a recording only when its audio stops coming', () => {
  createMicrophone().listen(jest.fn());
  for (let chunk = 0; chunk < 100; chunk++) {
    jest.advanceTimersByTime(40);
    record(0, 0);
  }
  expect(AudioRecord.start).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(1500);
  expect(AudioRecord.start).toHaveBeenCalledTimes(2);
});
