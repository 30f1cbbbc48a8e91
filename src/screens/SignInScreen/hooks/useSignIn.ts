import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServerCalls} from '../../../entities/Account';
import {
  emailSchema,
  isWholeCode,
  requestCode,
  SIGN_IN_CODE,
  submitCode,
  type SignInReply,
} from '../../../entities/Account/model';
import {useAccountAction} from '../../../features/Sync';
import {
  enterAccount,
  findMergeOffer,
  type MergeOffer,
} from '../../../features/Sync/model';
import {useRuntime} from '../../../shared/api';
import {useFormats} from '../../../shared/i18n';

type Step =
  | {name: 'email'; email?: string}
  | {name: 'code'; email: string; sends: number}
  | {name: 'merge'; login: SignInReply; offer: MergeOffer};

export interface SignIn {
  step: Step;
  busy: boolean;
  error: string | null;
  clearError(): void;
  sendCode(typedEmail: string): void;
  checkCode(email: string, code: string): void;
  changeEmail(email: string): void;
  enter(login: SignInReply, merge: boolean): void;
}

/** The last step starts the app again on the account, which closes the screen. */
export function useSignIn(): SignIn {
  const {t} = useTranslation();
  const {language} = useFormats();
  const {profiles, profileId, services} = useRuntime();
  const call = useServerCalls();
  const {busy, error, run, setError} = useAccountAction();
  const [step, setStep] = useState<Step>({name: 'email'});
  // A code works once, so a failure on the phone after it must not ask again.
  const granted = useRef<SignInReply>(null);

  const enter = (login: SignInReply, merge: boolean): Promise<void> =>
    enterAccount(profiles, services.tokens, login, {merge});

  return {
    step,
    busy,
    error,
    clearError: () => setError(null),
    enter: (login, merge) => run(() => enter(login, merge)),

    sendCode(typedEmail) {
      const email = emailSchema.safeParse(typedEmail).data;
      if (!email) {
        setError(t('signIn.badEmail'));
        return;
      }
      run(async () => {
        await requestCode(call, {email, language});
        granted.current = null;
        const sends = step.name === 'code' ? step.sends + 1 : 1;
        setStep({name: 'code', email, sends});
      });
    },

    checkCode(email, code) {
      if (!isWholeCode(code)) {
        setError(t('signIn.shortCode', SIGN_IN_CODE));
        return;
      }
      run(async () => {
        granted.current ??= await submitCode(call, {email, code, language});
        const login = granted.current;
        const isRenewal = login.user.id === profileId;
        const offer =
          !isRenewal && (await findMergeOffer(profiles, login.user));
        if (offer) {
          setStep({name: 'merge', login, offer});
        } else {
          await enter(login, false);
        }
      });
    },

    changeEmail(email) {
      setError(null);
      setStep({name: 'email', email});
    },
  };
}
