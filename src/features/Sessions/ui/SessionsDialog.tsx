import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CHALLENGE_SESSION_ID,
  chooseSession,
  ensureSession,
  MAX_SESSION_NAME_LENGTH,
  typedSessionNameSchema,
  type NamedSession,
} from '../../../entities/Session/model';
import {useWrite} from '../../../shared/api';
import type {Transaction} from '../../../shared/database';
import {Dialog, Notice, Text, TextField, useToast} from '../../../shared/ui';
import {createSession, deleteSession, renameSession} from '../model';
import {SessionList} from './SessionList';

export interface ChallengeOption {
  isShown: boolean;
  setShown(isShown: boolean): void;
}

interface Props {
  current: NamedSession;
  challenge?: ChallengeOption;
  onClose(): void;
}

interface NamePage {
  kind: 'name';
  /** Null for a new one. */
  session: NamedSession | null;
  typed: string;
  isRefused?: boolean;
}

type Page =
  | {kind: 'list'}
  | NamePage
  | {kind: 'delete'; session: NamedSession; count: number};

/** One dialog turns its pages, since iOS can't swap two modals in a frame. */
export function SessionsDialog({
  current,
  challenge,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const write = useWrite();
  const [page, setPage] = useState<Page>({kind: 'list'});
  const [busy, setBusy] = useState(false);
  const [failedOn, setFailedOn] = useState<Page>();
  const back = (): void => setPage({kind: 'list'});
  const cancel = {label: t('common.cancel'), disabled: busy, onPress: back};
  // The usual toast lies behind the dialog.
  const failure = failedOn === page && (
    <Notice tone="danger" text={t('common.saveFailed')} />
  );

  async function save(
    work: (tx: Transaction) => Promise<void>,
    onSaved: () => void,
  ): Promise<void> {
    if (busy) {
      return;
    }
    setBusy(true);
    if (await write(work)) {
      onSaved();
    } else {
      setFailedOn(page);
    }
    setBusy(false);
  }

  function show(isChallenge: boolean): void {
    challenge?.setShown(isChallenge);
    onClose();
  }

  function choose({id}: NamedSession): void {
    if (id === CHALLENGE_SESSION_ID) {
      show(true);
    } else {
      save(
        tx => chooseSession(tx, id),
        () => show(false),
      );
    }
  }

  function submit(form: NamePage): void {
    const {data: name} = typedSessionNameSchema.safeParse(form.typed);
    const {session} = form;
    if (name === undefined) {
      setPage({...form, isRefused: true});
    } else if (session) {
      save(tx => renameSession(tx, session, name), back);
    } else {
      save(
        async tx => {
          await ensureSession(tx, current);
          await createSession(tx, name);
        },
        () => show(false),
      );
    }
  }

  switch (page.kind) {
    case 'list':
      return (
        <Dialog
          title={t('sessions.title')}
          onDismiss={onClose}
          actions={[
            {label: t('common.close'), onPress: onClose},
            {
              label: t('sessions.new'),
              kind: 'tonal',
              onPress: () => setPage({kind: 'name', session: null, typed: ''}),
            },
          ]}>
          {failure}
          <SessionList
            current={current}
            checkedId={challenge?.isShown ? CHALLENGE_SESSION_ID : current.id}
            withChallenge={challenge !== undefined}
            onChoose={choose}
            onRename={session =>
              setPage({kind: 'name', session, typed: session.name})
            }
            onDelete={(session, count) =>
              setPage({kind: 'delete', session, count})
            }
          />
        </Dialog>
      );
    case 'name':
      return (
        <Dialog
          title={t(page.session ? 'sessions.rename' : 'sessions.new')}
          onDismiss={back}
          actions={[
            cancel,
            {
              label: t('common.save'),
              kind: 'filled',
              busy,
              onPress: () => submit(page),
            },
          ]}>
          {failure}
          <TextField
            autoFocus
            label={t('sessions.name')}
            value={page.typed}
            error={
              page.isRefused
                ? t('sessions.nameLength', {most: MAX_SESSION_NAME_LENGTH})
                : null
            }
            returnKeyType="done"
            submitBehavior="submit"
            onChangeText={typed => setPage({...page, typed, isRefused: false})}
            onSubmitEditing={() => submit(page)}
          />
        </Dialog>
      );
    case 'delete':
      return (
        <Dialog
          title={t('sessions.deleteTitle', {name: page.session.name})}
          onDismiss={back}
          actions={[
            cancel,
            {
              label: t('common.delete'),
              kind: 'danger',
              busy,
              onPress: () =>
                save(
                  tx =>
                    deleteSession(tx, page.session, t('sessions.firstName')),
                  () => {
                    // This also withdraws any offer to undo a solve's deletion.
                    toast(t('sessions.deleted'));
                    back();
                  },
                ),
            },
          ]}>
          {failure}
          <Text>{t('sessions.deleteMessage', {count: page.count})}</Text>
        </Dialog>
      );
  }
}
