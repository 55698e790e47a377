import { useTranslation } from 'react-i18next';

import { Text, useDescribeError } from '@/components';

export function PreviewErrorText({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  return (
    Boolean(error) && (
      <Text variant="bodySmall" color="warning">
        {t('library.figuresNotUpdated', { reason: describeError(error) })}
      </Text>
    )
  );
}
