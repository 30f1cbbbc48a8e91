import type {ReactElement} from 'react';
import {useAccount} from '../../entities/Account';
import {CodeStep} from './components/CodeStep';
import {EmailStep} from './components/EmailStep';
import {MergeStep} from './components/MergeStep';
import {useSignIn} from './hooks/useSignIn';

export function SignInScreen(): ReactElement {
  const signIn = useSignIn();
  const account = useAccount();
  const {step} = signIn;

  switch (step.name) {
    case 'email':
      return (
        <EmailStep
          signIn={signIn}
          initialEmail={step.email ?? account?.email ?? ''}
        />
      );
    case 'code':
      return (
        <CodeStep
          key={step.sends}
          signIn={signIn}
          email={step.email}
          isResent={step.sends > 1}
        />
      );
    case 'merge':
      return (
        <MergeStep signIn={signIn} login={step.login} offer={step.offer} />
      );
  }
}
