import FilePlus from 'lucide-react-native/icons/file-plus';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import type { DocumentDetail } from '@/api';
import { Button, Column, Notice, Row, StickyBar } from '@/components';

import { QUOTE_KINDS } from '../documentKinds';
import { useDisplayStatus } from '../hooks/useDisplayStatus';
import { useReviseDocument } from '../hooks/useReviseDocument';
import { DeliveryNotice } from './DeliveryNotice';

type SendBarProps = { document: DocumentDetail; hasRecipients: boolean; onSend: () => Promise<void> };

export function SendBar({ document, hasRecipients, onSend }: SendBarProps) {
  const { t } = useTranslation();
  const status = useDisplayStatus(document);
  const reviseDocument = useReviseDocument(document.id);
  const isLocked = QUOTE_KINDS.includes(document.kind) && !document.isFrozen && !document.isEventOpen;

  return (
    <StickyBar>
      <Column gap="sm" fill>
        <DeliveryNotice document={document} />
        {isLocked && <Notice tone="neutral" icon={Lock} message={t('documents.eventClosed')} />}
        <Row gap="sm" wrap>
          <Button
            label={document.isReleased ? t('documents.resend') : t(`documents.send.${document.kind}`)}
            variant={document.isReleased ? 'secondary' : 'primary'}
            icon={Send}
            isDisabled={isLocked || !hasRecipients || status === 'queued'}
            isLoading={status === 'sending'}
            onPress={onSend}
            fill
          />
          {document.isOutdated && (
            <Button label={t('documents.newVersion')} icon={FilePlus} onPress={reviseDocument} fill />
          )}
        </Row>
      </Column>
    </StickyBar>
  );
}
