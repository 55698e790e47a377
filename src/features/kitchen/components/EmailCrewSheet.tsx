import Printer from 'lucide-react-native/icons/printer';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type TeamMember, useEmailPrepSheetMutation } from '@/api';
import { Avatar, Button, CheckMark, ListRow, QueryList, Sheet, Text, Touchable, useOverlays } from '@/components';
import { useActiveStaff } from '@/features/staffing';

import { useSharePdf } from '../hooks/useSharePdf';

const MAX_RECIPIENTS = 20;

export function EmailCrewSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { sharePrepSheet } = useSharePdf();
  const [emailPrepSheet] = useEmailPrepSheetMutation();
  const query = useActiveStaff();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const crewIds = (query.currentData ?? [])
    .filter(({ role, status }) => role === 'crew' && status === 'active')
    .map(({ id }) => id);
  const userIds = selectedIds ?? (crewIds.length <= MAX_RECIPIENTS ? crewIds : []);

  async function sendEmails(): Promise<void> {
    await emailPrepSheet({ prepSheetEmailRequest: { userIds } }).unwrap();
    showToast(t('kitchen.emailQueued'));
    onClose();
  }

  function renderMember({ id, name, email }: TeamMember) {
    const isChecked = userIds.includes(id);
    const toggleMember = () => setSelectedIds(isChecked ? userIds.filter((userId) => userId !== id) : [...userIds, id]);
    return (
      <Touchable role="checkbox" aria-label={name} aria-checked={isChecked} onPress={toggleMember}>
        <ListRow
          title={name}
          subtitle={email}
          leading={<Avatar name={name} />}
          trailing={<CheckMark isChecked={isChecked} />}
        />
      </Touchable>
    );
  }

  return (
    <Sheet
      title={t('kitchen.emailCrew')}
      onClose={onClose}
      hasList
      footer={
        <>
          <Button
            icon={Send}
            label={userIds.length > 0 ? t('kitchen.sendToPeople', { count: userIds.length }) : t('common.send')}
            isDisabled={userIds.length === 0}
            onPress={sendEmails}
          />
          <Button variant="plain" icon={Printer} label={t('kitchen.sharePdf')} onPress={sharePrepSheet} />
        </>
      }
    >
      <QueryList
        query={query}
        variant="rows"
        header={<Text color="textSecondary">{t('kitchen.emailMessage')}</Text>}
        renderItem={renderMember}
        emptyState={{ icon: Users, title: t('common.noMatches') }}
      />
    </Sheet>
  );
}
