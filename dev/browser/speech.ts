import type {Speech} from '../../src/shared/services';

export function createBrowserSpeech(): Speech {
  let lang = 'en';
  return {
    prepare(language) {
      lang = language;
    },
    say(text) {
      window.speechSynthesis?.speak(
        Object.assign(new SpeechSynthesisUtterance(text), {lang}),
      );
    },
  };
}
