import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRound, type RoundProps} from '../hooks/useRound';
import {drawNextDot, FIELD_CENTRE, judgeTap} from '../model';
import {Dot} from './Dot';
import {RoundField, type FieldTouch} from './RoundField';

export function TapRound(props: RoundProps): ReactElement {
  const {t} = useTranslation();
  const round = useRound(props);
  const [dot, setDot] = useState(FIELD_CENTRE);

  function tap(touch: FieldTouch): void {
    const verdict = judgeTap(touch, dot);
    if (verdict.hit || round.startedAt !== null) {
      round.start(touch.at);
      round.record(verdict, touch.at);
      setDot(drawNextDot(dot, Math.random));
    }
  }

  return (
    <RoundField round={round} prompt={t('task.motor.tap')} onDown={tap}>
      <Dot {...dot} />
    </RoundField>
  );
}
