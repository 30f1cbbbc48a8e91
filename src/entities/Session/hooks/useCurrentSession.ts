import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentSessionQuery} from '../api/sessionApi';
import {FIRST_SESSION_ID, type NamedSession} from '../model';

/**
 * The session that the Timer saves to; undefined until it is read. The first
 * session has no row until `ensureSession` gives it one.
 */
export function useCurrentSession(): NamedSession | undefined {
  const {t} = useTranslation();
  const {data, isError} = useCurrentSessionQuery();
  const isRead = data !== undefined || isError;
  const id = data?.id ?? FIRST_SESSION_ID;
  const name = data?.name ?? t('sessions.firstName');
  return useMemo(() => (isRead ? {id, name} : undefined), [isRead, id, name]);
}
