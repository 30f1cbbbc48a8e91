import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  formatResult,
  formatTime,
  inspectionPenalty,
} from '../../../entities/Solve/model';
import {Notice} from '../../../shared/ui';
import type {Attempts} from '../hooks/useAttempts';

/** Whatever the cuber needs to know about the attempt that just ended. */
export function AttemptNotices({attempts}: {attempts: Attempts}): ReactElement {
  const {t} = useTranslation();
  const {last, failed, remark, retry} = attempts;
  const earned = inspectionPenalty(last?.inspectionMs ?? null);

  return (
    <>
      {failed.length > 0 && (
        <Notice
          tone="danger"
          text={t('timer.notSaved', {
            times: failed.map(formatResult).join(', '),
          })}
          action={{label: t('common.retry'), onPress: retry}}
        />
      )}
      {remark && <Notice tone="warning" text={t(`timer.remarks.${remark}`)} />}
      {!remark && earned !== 'none' && earned === last?.penalty && (
        <Notice
          tone="warning"
          icon="timer-alert-outline"
          text={t(`timer.inspectionPenalty.${earned}`, {
            inspection: formatTime(last.inspectionMs),
            time: formatTime(last.timeMs),
          })}
        />
      )}
      {last?.startState && (
        <Notice tone="warning" text={t('timer.offScramble')} />
      )}
    </>
  );
}
