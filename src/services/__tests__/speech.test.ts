import Tts from 'react-native-tts';
import {speech} from '../speech';

jest.mock('react-native-tts', () => ({
  getInitStatus: jest.fn(),
  setIgnoreSilentSwitch: jest.fn(),
  setDefaultLanguage: jest.fn(),
  speak: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test("speaks in the app's language", async () => {
  speech.prepare('pt');
  await new Promise(setImmediate);
  speech.say('8 segundos');
  expect(Tts.setDefaultLanguage).toHaveBeenCalledWith('pt-BR');
  expect(Tts.speak).toHaveBeenCalledWith('8 segundos');
});

test('a missing engine breaks nothing', async () => {
  Tts.getInitStatus.mockRejectedValue({code: 'no_engine'});
  Tts.speak.mockImplementation(() => {
    throw new Error('no_engine');
  });
  speech.prepare('de');
  expect(() => speech.say('8 Sekunden')).not.toThrow();
  await new Promise(setImmediate);
  expect(Tts.setDefaultLanguage).not.toHaveBeenCalled();
});
