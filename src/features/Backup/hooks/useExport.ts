import {useState} from 'react';
import {useRuntime} from '../../../shared/api';
import {exportFileName, writeExport} from '../model';

interface Export {
  status: 'idle' | 'busy' | 'failed';
  start(): Promise<void>;
}

export function useExport(): Export {
  const {database, services} = useRuntime();
  const [status, setStatus] = useState<Export['status']>('idle');

  async function start(): Promise<void> {
    setStatus('busy');
    try {
      const now = Date.now();
      const parts = await database.read(reader => writeExport(reader, now));
      await services.files.share(exportFileName(now), parts);
      setStatus('idle');
    } catch (error) {
      services.crashReports.record(error);
      setStatus('failed');
    }
  }
  return {status, start};
}
