import {useEffect, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useLocalValue, useServices} from '../../../shared/api';
import {ConnectionContext} from '../hooks/useConnection';
import {createConnection, PAIRED_CUBE} from '../model';

/** Holds the one connection, which leaves the radio alone until a screen needs it. */
export function SmartCubeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const [paired, savePaired] = useLocalValue(PAIRED_CUBE);
  const [connection] = useState(() => createConnection(services));

  useEffect(() => connection.onPaired(savePaired), [connection, savePaired]);
  useEffect(() => {
    if (paired) {
      connection.restore(paired);
    }
  }, [connection, paired]);
  useEffect(() => connection.close, [connection]);

  return <ConnectionContext value={connection}>{children}</ConnectionContext>;
}
