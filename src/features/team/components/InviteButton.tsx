import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '@/components';

import type { TeamGroup } from '../groups';
import { TeamMemberSheet } from './TeamMemberSheet';

export function InviteButton({ group, variant = 'header' }: { group: TeamGroup; variant?: ButtonVariant }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        icon={Plus}
        label={t(`team.inviteTitles.${group}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <TeamMemberSheet group={group} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
