import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWrite} from '../../../shared/api';
import {editRecord, saveRecords} from '../../../shared/database';
import {useToast} from '../../../shared/ui';
import {SOLVES, type Solve} from '../model';

/** Each resolves to whether the change was saved. */
export interface SolveActions {
  edit(id: string, changes: Partial<Solve>): Promise<boolean>;
  /** Deletes at once, and offers to undo it. */
  remove(id: string): Promise<boolean>;
}

export function useSolveActions(): SolveActions {
  const write = useWrite();
  const toast = useToast();
  const {t} = useTranslation();

  return useMemo(
    () => ({
      edit: (id, changes) => write(tx => editRecord(tx, SOLVES, id, changes)),
      async remove(id) {
        // Undo writes the whole row back, since a sync may have purged it.
        let removed: Solve;
        const saved = await write(async tx => {
          removed = await editRecord(tx, SOLVES, id, {deletedAt: tx.now});
        });
        if (saved) {
          toast(t('solve.deleted'), {
            label: t('common.undo'),
            onPress: () => write(tx => saveRecords(tx, SOLVES, [removed])),
          });
        }
        return saved;
      },
    }),
    [write, toast, t],
  );
}
