import Tts from 'react-native-tts';
import type {Language} from '../shared/i18n';
import type {Speech} from '../shared/services';

const VOICES: Record<Language, string> = {
  en: 'en-US',
  es: 'es-ES',
  pt: 'pt-BR',
  de: 'de-DE',
};

async function pickVoice(language: Language): Promise<void> {
  await Tts.getInitStatus();
  await Tts.setIgnoreSilentSwitch('ignore');
  await Tts.setDefaultLanguage(VOICES[language]);
}

async function speak(text: string): Promise<void> {
  await Tts.speak(text);
}

/** An engine that is missing or not ready stays silent: a late call would mislead. */
export const speech: Speech = {
  prepare(language) {
    pickVoice(language).catch(() => undefined);
  },
  say(text) {
    speak(text).catch(() => undefined);
  },
};
