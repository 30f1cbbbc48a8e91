import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../../shared/api';
import {useToast} from '../../../shared/ui';
import {
  BackupRefused,
  planImport,
  readBackupFile,
  runImport,
  type ImportPlan,
  type PhasesOf,
  type Progress,
  type Refusal,
} from '../model';

const DRAW_EVERY_MS = 100;

type Work = 'reading' | 'importing';
type Failure = 'notOpened' | 'notSaved';

export type ImportStage =
  | {kind: 'working'; work: Work; share: number}
  | {kind: 'review'; plan: ImportPlan}
  | {kind: 'stopped'; problem: Refusal | Failure};

export interface Import {
  stage: ImportStage | null;
  pick(): Promise<void>;
  confirm(plan: ImportPlan): Promise<void>;
  close(): void;
}

export function useImport(phasesOf: PhasesOf): Import {
  const {t} = useTranslation();
  const {database, services, profileId} = useRuntime();
  const toast = useToast();
  const [stage, setStage] = useState<ImportStage | null>(null);

  function showProgress(work: Work): Progress {
    let drawnAt = -Infinity;
    setStage({kind: 'working', work, share: 0});
    return async share => {
      if (performance.now() - drawnAt > DRAW_EVERY_MS) {
        setStage({kind: 'working', work, share});
        await new Promise(resolve => setTimeout(resolve, 0));
        drawnAt = performance.now();
      }
    };
  }

  function stop(error: unknown, otherwise: Failure): void {
    if (error instanceof BackupRefused) {
      setStage({kind: 'stopped', problem: error.reason});
    } else {
      services.crashReports.record(error);
      setStage({kind: 'stopped', problem: otherwise});
    }
  }

  return {
    stage,
    async pick() {
      try {
        const file = await services.files.pick();
        if (file) {
          const backup = await readBackupFile(file, showProgress('reading'));
          const plan = await database.read(reader =>
            planImport(reader, backup),
          );
          setStage({kind: 'review', plan});
        }
      } catch (error) {
        stop(error, 'notOpened');
      }
    },
    async confirm(plan) {
      try {
        await runImport(database, plan, {
          phasesOf,
          isAccount: profileId !== null,
          progress: showProgress('importing'),
        });
        setStage(null);
        toast(t('backup.imported'));
      } catch (error) {
        stop(error, 'notSaved');
      }
    },
    close: () => setStage(null),
  };
}
