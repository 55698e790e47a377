import Inbox from 'lucide-react-native/icons/inbox';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { type Lead, useDeleteLeadMutation } from '@/api';
import { ActionSheet, useDestructiveConfirmations, useOverlays, WrappingChipRow } from '@/components';
import { buildEmailUrl, buildPhoneUrl } from '@/device/contactUrls';
import { useDeviceServices } from '@/device/DeviceServices';
import { isolateLeftToRight, joinDetails, useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { useStageOptions } from '../hooks/useStageOptions';
import type { Stage } from '../stages';

type LeadActionSheetProps = { lead: Lead; onEdit: () => void; onMove: (stage: Stage) => void; onClose: () => void };

export function LeadActionSheet({ lead, onEdit, onMove, onClose }: LeadActionSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openUrl } = useDeviceServices();
  const { showToast } = useOverlays();
  const { confirmDeletion } = useDestructiveConfirmations();
  const [deleteLead] = useDeleteLeadMutation();
  const { formatWholeMoney } = useLocale();
  const stageOptions = useStageOptions();
  const { requestId } = lead;

  async function removeLead(): Promise<void> {
    if (await confirmDeletion(t('crm.deleteTitle', { name: lead.name }))) {
      await deleteLead({ id: lead.id }).unwrap();
      showToast(t('crm.deleted'));
    }
  }

  return (
    <ActionSheet
      title={lead.name}
      message={joinDetails(lead.contactName, formatWholeMoney(lead.value))}
      onClose={onClose}
      actions={[
        requestId
          ? {
              label: t('crm.openRequest'),
              icon: Inbox,
              onPress: () => navigation.navigate('RequestDetail', { requestId }),
            }
          : {
              label: t('crm.turnIntoRequest'),
              icon: Inbox,
              onPress: () => navigation.navigate('RequestEditor', { leadId: lead.id }),
            },
        { label: t('crm.editLead'), description: lead.notes, icon: Pencil, onPress: onEdit },
        lead.phone !== '' && {
          label: isolateLeftToRight(lead.phone),
          icon: Phone,
          onPress: () => openUrl(buildPhoneUrl(lead.phone)),
        },
        lead.email !== '' && { label: lead.email, icon: Mail, onPress: () => openUrl(buildEmailUrl(lead.email)) },
        { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: removeLead },
      ]}
    >
      <WrappingChipRow label={t('crm.stage')} options={stageOptions} value={lead.stage} onChange={onMove} />
    </ActionSheet>
  );
}
