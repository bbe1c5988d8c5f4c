import { useTranslation } from 'react-i18next';
import { getFailureReason } from '../services/errors/app-error';

/** The sentence that explains `error` to the user, or null when there is no error. */
export function useErrorMessage(error: Error | null): string | null {
  const { t } = useTranslation('errors');
  return error && t(getFailureReason(error));
}

/** Like `useErrorMessage`, with the sign-in screens' wording for being offline. */
export function useSignInErrorMessage(error: Error | null): string | null {
  const { t } = useTranslation('signIn');
  const message = useErrorMessage(error);
  return getFailureReason(error) === 'offline' ? t('connectionNeeded') : message;
}
