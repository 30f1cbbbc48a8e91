import {useTranslation} from 'react-i18next';
import {ApiError} from '../../../entities/Account/model';
import {useServices} from '../../../shared/api';

/** Words for a failed account action. A fault of the phone is also reported. */
export function useFailureText(): (error: unknown) => string {
  const {t} = useTranslation();
  const {crashReports} = useServices();

  return error => {
    if (!(error instanceof ApiError)) {
      crashReports.record(error);
      return t('common.saveFailed');
    }
    switch (error.code) {
      case 'tooManyRequests':
        return t('account.failures.tooManyRequests', {
          count: Math.ceil(error.retryAfterMs / 60_000) || 1,
        });
      case 'unreachable':
      case 'signInRequired':
      case 'wrongCode':
      case 'mailFailed':
        return t(`account.failures.${error.code}`);
      default:
        return t('account.failures.serverFailed');
    }
  };
}
