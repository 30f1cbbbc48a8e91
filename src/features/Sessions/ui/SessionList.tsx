import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSessionsQuery} from '../../../entities/Session';
import {
  CHALLENGE_SESSION_ID,
  type NamedSession,
} from '../../../entities/Session/model';
import {Icon, IconButton, Loaded, Tappable, Text} from '../../../shared/ui';
import {useSolveCountsQuery} from '../api/solveCountsApi';
import {useStyles} from './SessionList.styles';

interface Props {
  current: NamedSession;
  checkedId: string;
  withChallenge: boolean;
  onChoose(session: NamedSession): void;
  onRename(session: NamedSession): void;
  onDelete(session: NamedSession, solves: number): void;
}

export function SessionList({
  current,
  checkedId,
  withChallenge,
  onChoose,
  onRename,
  onDelete,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const sessionsQuery = useSessionsQuery();
  const countsQuery = useSolveCountsQuery();
  const challenge = {id: CHALLENGE_SESSION_ID, name: t('titles.Challenge')};

  function row(session: NamedSession, count: number = 0): ReactElement {
    const {id, name} = session;
    const checked = id === checkedId;
    return (
      <View key={id} style={styles.row}>
        <Tappable
          role="radio"
          aria-checked={checked}
          style={styles.choice}
          onPress={() => onChoose(session)}>
          <Icon
            name={checked ? 'radiobox-marked' : 'radiobox-blank'}
            tone={checked ? 'primary' : 'muted'}
          />
          <View style={styles.words}>
            <Text variant="label">{name}</Text>
            <Text variant="caption" tone="muted">
              {t('sessions.solves', {count})}
            </Text>
          </View>
        </Tappable>
        {session !== challenge && (
          <>
            <IconButton
              icon="pencil-outline"
              label={t('sessions.renameNamed', {name})}
              onPress={() => onRename(session)}
            />
            <IconButton
              icon="trash-can-outline"
              label={t('sessions.deleteNamed', {name})}
              onPress={() => onDelete(session, count)}
            />
          </>
        )}
      </View>
    );
  }

  return (
    <Loaded query={sessionsQuery}>
      {sessions => (
        <Loaded query={countsQuery}>
          {counts => (
            <View style={styles.list}>
              {(sessions.length > 0 ? sessions : [current]).map(session =>
                row(session, counts[session.id]),
              )}
              {withChallenge &&
                challenge.id in counts &&
                row(challenge, counts[challenge.id])}
            </View>
          )}
        </Loaded>
      )}
    </Loaded>
  );
}
