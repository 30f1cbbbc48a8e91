import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useSettings} from '../../../entities/Settings';
import {formatResult, type TimerHandle} from '../../../entities/Solve/model';
import {useServices} from '../../../shared/api';
import {useFormats} from '../../../shared/i18n';

/** What the cuber hears and feels. */
export function useTimerFeedback(timer: TimerHandle): void {
  const {t} = useTranslation();
  const {language} = useFormats();
  const {speech, haptics} = useServices();
  const {voicePrompts} = useSettings();

  useEffect(
    () =>
      timer.onEvent(event => {
        const speaks = voicePrompts && timer.getState().phase === 'inspecting';
        if (event.type === 'began' && speaks) {
          speech.prepare(language);
        } else if (event.type === 'call' && speaks) {
          speech.say(t(`timer.calls.${event.stage}`));
        } else if (event.type === 'armed') {
          haptics.tick();
        } else if (event.type === 'finished') {
          AccessibilityInfo.announceForAccessibility(
            formatResult(event.result),
          );
        }
      }),
    [timer, speech, haptics, voicePrompts, language, t],
  );
}
