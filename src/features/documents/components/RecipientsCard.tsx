import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recipient } from '@/api';
import { Avatar, IconButton, IconTile, ListCard, ListRow } from '@/components';

import { RecipientSheet } from './RecipientSheet';

type RecipientsCardProps = { recipients: Recipient[]; onChange: (recipients: Recipient[]) => void };

export function RecipientsCard({ recipients, onChange }: RecipientsCardProps) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);

  function addRecipient(email: string): void {
    if (email && !recipients.some((recipient) => recipient.email.toLowerCase() === email)) {
      onChange([...recipients, { email, name: '' }]);
    }
    setIsAdding(false);
  }

  return (
    <>
      <ListCard>
        {recipients.map(({ email, name }) => (
          <ListRow
            key={email}
            title={t('documents.recipient', { name: name || email })}
            subtitle={name && email}
            leading={<Avatar name={name || email} />}
            trailing={
              <IconButton
                icon={X}
                label={t('common.removeNamed', { name: email })}
                onPress={() => onChange(recipients.filter((recipient) => recipient.email !== email))}
              />
            }
          />
        ))}
        <ListRow
          title={t('documents.addRecipient')}
          titleColor="textLink"
          leading={<IconTile icon={Plus} />}
          hasChevron={false}
          onPress={() => setIsAdding(true)}
        />
      </ListCard>
      {isAdding && <RecipientSheet onAdd={addRecipient} onClose={() => setIsAdding(false)} />}
    </>
  );
}
