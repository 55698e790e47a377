import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuoteRequestDetail } from '@/api';
import { Button, StickyBar } from '@/components';
import { useAppNavigation } from '@/navigation';

import { ApprovalSheet } from './ApprovalSheet';
import { DeclineSheet } from './DeclineSheet';

export function DecisionBar({ request }: { request: QuoteRequestDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'approve' | 'decline' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <StickyBar note={t('requests.detail.manualNote')}>
        <Button label={t('requests.decline.action')} variant="danger" onPress={() => setOpenSheet('decline')} fill />
        <Button
          label={t('requests.detail.editMenu')}
          variant="secondary"
          onPress={() => navigation.navigate('RequestEditor', { requestId: request.id })}
          fill
        />
        <Button label={t('requests.approve.action')} fill onPress={() => setOpenSheet('approve')} />
      </StickyBar>
      {openSheet === 'approve' && <ApprovalSheet request={request} onClose={closeSheet} />}
      {openSheet === 'decline' && <DeclineSheet request={request} onClose={closeSheet} />}
    </>
  );
}
