import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_COMMENT_LENGTH} from '../../../entities/Solve/model';
import {Notice, Text} from '../../../shared/ui';
import {additionsOf, type ImportPlan} from '../model';
import {Tally} from './Tally';

/** What an import will add, and what it will leave out and why. */
export function PlanSummary({plan}: {plan: ImportPlan}): ReactElement {
  const {t} = useTranslation();
  const added = additionsOf(plan);
  const {losses} = plan;
  return (
    <>
      <Text tone="muted">
        {t(added.total > 0 ? 'backup.keepsYours' : 'backup.nothingNew')}
      </Text>
      <Tally
        title={t('backup.toAdd')}
        lines={[
          [t('backup.added.solves'), added.solves],
          [t('backup.added.sessions'), added.sessions],
          [t('backup.added.others'), added.others],
        ]}
      />
      <Tally
        title={t('backup.toLeaveOut')}
        lines={[
          [t('backup.leftOut.known'), plan.knownSolves],
          [t('backup.leftOut.otherPuzzles'), losses.otherPuzzles],
          [t('backup.leftOut.misfires'), losses.misfires],
          [t('backup.leftOut.unreadable'), losses.unreadable],
          [t('backup.leftOut.splits'), added.solves && losses.splits],
        ]}
      />
      {added.solves > 0 && losses.comments > 0 && (
        <Notice
          tone="warning"
          text={t('backup.shortened', {
            count: losses.comments,
            most: MAX_COMMENT_LENGTH,
          })}
        />
      )}
      {added.total > 0 && plan.isGarbled && (
        <Notice tone="warning" text={t('backup.garbled')} />
      )}
    </>
  );
}
