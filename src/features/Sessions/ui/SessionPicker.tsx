import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentSession} from '../../../entities/Session';
import {Icon, Tappable, Text} from '../../../shared/ui';
import {useStyles} from './SessionPicker.styles';
import {SessionsDialog, type ChallengeOption} from './SessionsDialog';

interface Props {
  /** Also offers the challenge's solves, which can be read but not added to. */
  challenge?: ChallengeOption;
}

/** The current session's name. Pressing it opens the list of sessions. */
export function SessionPicker({challenge}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const current = useCurrentSession();
  const [isOpen, setOpen] = useState(false);
  const name = challenge?.isShown
    ? t('titles.Challenge')
    : (current?.name ?? '');

  return (
    <>
      <Tappable
        testID="session-picker"
        aria-label={t('sessions.picker', {name})}
        style={styles.picker}
        onPress={() => setOpen(true)}>
        <Text
          variant="heading"
          tone="primary"
          numberOfLines={1}
          style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-down" size={20} tone="primary" />
      </Tappable>
      {isOpen && current && (
        <SessionsDialog
          current={current}
          challenge={challenge}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
