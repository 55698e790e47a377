import { useTranslation } from 'react-i18next';

import { hasErrorCode, isApiError } from '@/api';

/** Returns a function that gives the user-facing message for any thrown value. */
export function useDescribeError(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (hasErrorCode(error, 'unreachable')) {
      return t('errors.unreachable');
    }
    return (isApiError(error) && error.message) || t('errors.unexpected');
  };
}
