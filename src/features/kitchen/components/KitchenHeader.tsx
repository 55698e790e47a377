import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PrepTask } from '@/api';
import { Header, HeaderButton, IconButton } from '@/components';
import { joinDetails } from '@/i18n';
import { useAccount } from '@/state/hooks';

import { useSharePdf } from '../hooks/useSharePdf';
import { useDoneTasks } from '../hooks/useTicks';
import { EmailCrewSheet } from './EmailCrewSheet';

type KitchenHeaderProps = { dayLabel: string; dueTasks: PrepTask[]; hasPlan: boolean; children: ReactNode };

export function KitchenHeader({ dayLabel, dueTasks, hasPlan, children }: KitchenHeaderProps) {
  const { t } = useTranslation();
  const { role } = useAccount();
  const { sharePrepSheet } = useSharePdf();
  const [isEmailOpen, setIsEmailOpen] = useState(false);
  const progress = t('kitchen.tasksDone', { done: useDoneTasks(dueTasks).length, count: dueTasks.length });
  const action =
    role === 'crew' ? (
      <IconButton variant="headerSubtle" icon={Printer} label={t('kitchen.sharePdf')} onPress={sharePrepSheet} />
    ) : (
      <HeaderButton
        variant="headerSubtle"
        icon={Mail}
        label={t('kitchen.emailCrew')}
        onPress={() => setIsEmailOpen(true)}
      />
    );
  return (
    <>
      <Header
        title={t('tabs.Kitchen')}
        subtitle={joinDetails(dayLabel, dueTasks.length > 0 && progress)}
        actions={hasPlan && action}
      >
        {children}
      </Header>
      {isEmailOpen && <EmailCrewSheet onClose={() => setIsEmailOpen(false)} />}
    </>
  );
}
