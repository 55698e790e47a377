import MailX from 'lucide-react-native/icons/mail-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import {
  type TeamMember,
  useCancelInvitationMutation,
  useDeactivateTeamMemberMutation,
  useReactivateTeamMemberMutation,
  useResendInvitationMutation,
} from '@/api';
import { ActionSheet, type SheetAction, useOverlays } from '@/components';

type TeamMemberActionsProps = { member: TeamMember; onEdit: () => void; onClose: () => void };
type MemberAction = Pick<SheetAction, 'label' | 'icon'> & {
  mutate: (args: { id: string }) => { unwrap: () => Promise<unknown> };
  successMessage: string;
  /** Makes the action destructive: it runs after a confirmation with this message. */
  warning?: string;
};

export function TeamMemberActions({ member, onEdit, onClose }: TeamMemberActionsProps) {
  const { t } = useTranslation();
  const { confirm, showToast } = useOverlays();
  const [resendInvitation] = useResendInvitationMutation();
  const [cancelInvitation] = useCancelInvitationMutation();
  const [deactivateMember] = useDeactivateTeamMemberMutation();
  const [reactivateMember] = useReactivateTeamMemberMutation();

  const actionsByStatus: Record<TeamMember['status'], MemberAction[]> = {
    invited: [
      { label: t('team.resend'), icon: Send, mutate: resendInvitation, successMessage: t('team.invitationSent') },
      {
        label: t('team.withdraw'),
        icon: MailX,
        mutate: cancelInvitation,
        successMessage: t('team.withdrawn'),
        warning: t('team.withdrawWarning'),
      },
    ],
    active: [
      {
        label: t('team.deactivate'),
        icon: UserX,
        mutate: deactivateMember,
        successMessage: t('team.deactivated'),
        warning: t('team.deactivateWarning'),
      },
    ],
    deactivated: [
      { label: t('team.reactivate'), icon: UserCheck, mutate: reactivateMember, successMessage: t('team.reactivated') },
    ],
  };

  function buildSheetAction({ label, icon, mutate, successMessage, warning }: MemberAction): SheetAction {
    const confirmation = { title: member.name, message: warning, confirmLabel: label, isDestructive: true };
    return {
      label,
      icon,
      isDestructive: Boolean(warning),
      async onPress() {
        if (!warning || (await confirm(confirmation))) {
          await mutate({ id: member.id }).unwrap();
          showToast(successMessage);
        }
      },
    };
  }

  return (
    <ActionSheet
      title={member.name}
      actions={[
        { label: t('common.edit'), icon: Pencil, onPress: onEdit },
        ...actionsByStatus[member.status].map(buildSheetAction),
      ]}
      onClose={onClose}
    />
  );
}
