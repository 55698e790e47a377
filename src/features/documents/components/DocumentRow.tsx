import { useTranslation } from 'react-i18next';

import type { DocumentSummary } from '@/api';
import { IconTile, ListRow, Text } from '@/components';
import { useAppNavigation } from '@/navigation';

import { documentIcons } from '../documentKinds';
import { useDescribeStatus } from '../hooks/useDescribeStatus';
import { useFormatTitle } from '../hooks/useFormatTitle';
import { DocumentStatusBadge } from './DocumentStatusBadge';

type DocumentRowProps = {
  document: DocumentSummary;
  routeName: 'SendDocument' | 'DocumentViewer';
  hasVersionLabel?: boolean;
  isOutdated?: boolean;
};

export function DocumentRow({ document, routeName, hasVersionLabel, isOutdated }: DocumentRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const describeStatus = useDescribeStatus();
  const formatTitle = useFormatTitle();
  const { id, kind } = document;
  return (
    <ListRow
      title={formatTitle(document, hasVersionLabel)}
      subtitle={describeStatus(document)}
      leading={<IconTile icon={documentIcons[kind]} tone="neutral" />}
      trailing={<DocumentStatusBadge document={document} />}
      onPress={() => navigation.navigate(routeName, { documentId: id })}
    >
      {isOutdated && (
        <Text variant="label" color="warning">
          {t('documents.outdated')}
        </Text>
      )}
    </ListRow>
  );
}
