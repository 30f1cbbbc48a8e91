import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FIRST_SESSION_ID, type Session} from '../model';

/** The session that the Timer saves to; undefined until it is read. */
export function useCurrentSession(): Pick<Session, 'id' | 'name'> | undefined {
  const {t} = useTranslation();
  return useMemo(() => ({id: FIRST_SESSION_ID, name: t('titles.Timer')}), [t]);
}
