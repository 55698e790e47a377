import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api';

import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';
import { useDescribeError } from '../hooks/useDescribeError';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { error: unknown; onRetry: () => unknown };

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  if (hasErrorCode(error, 'forbidden')) {
    return <EmptyState icon={Lock} title={t('errors.notAvailable')} message={t('errors.notAvailableForRole')} />;
  }
  return (
    <EmptyState
      icon={hasErrorCode(error, 'unreachable') ? WifiOff : CircleAlert}
      title={t('errors.loadFailed')}
      message={describeError(error)}
      action={{ label: t('common.tryAgain'), icon: RefreshCw, variant: 'secondary', onPress: onRetry }}
    />
  );
}

/** Shown above cached data that could not be refreshed. The screen's banner already reports a missing connection. */
export function RefreshErrorNotice({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  if (!error || hasErrorCode(error, 'unreachable')) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={CircleAlert}
      message={describeError(error)}
      action={<Button variant="plain" label={t('common.tryAgain')} onPress={onRetry} />}
    />
  );
}
