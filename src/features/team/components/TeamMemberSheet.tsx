import { useTranslation } from 'react-i18next';

import { type TeamMember, useInviteTeamMemberMutation, useUpdateTeamMemberMutation } from '@/api';
import { FieldRow, FormSheet, pickChanges, useApiForm, useFormValue, useOverlays } from '@/components';
import { LANGUAGE_OPTIONS, useLocale } from '@/i18n';
import { useAccount } from '@/state/hooks';

import { ROLES_BY_GROUP, type TeamGroup } from '../groups';

type TeamMemberSheetProps = { group: TeamGroup; member?: TeamMember; onClose: () => void };

function buildRequest<Values extends { hourlyRate: string }>({ hourlyRate, ...values }: Values) {
  return { ...values, hourlyRate: hourlyRate || null };
}

/** Edits `member`, or without one invites a person to `group`. */
export function TeamMemberSheet({ group, member, onClose }: TeamMemberSheetProps) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { showToast } = useOverlays();
  const canChooseRole = useAccount().role === 'owner' && group === 'staff';
  const [inviteMember] = useInviteTeamMemberMutation();
  const [updateMember] = useUpdateTeamMemberMutation();

  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: {
      role: member?.role ?? ROLES_BY_GROUP[group][0],
      name: member?.name ?? '',
      phone: member?.phone ?? '',
      company: member?.company ?? '',
      hourlyRate: member?.hourlyRate ?? '',
      email: '',
      locale: language,
    },
    async onSubmit(values, savedValues) {
      const body = buildRequest(values);
      if (member) {
        const patchedTeamMemberRequest = pickChanges(body, buildRequest(savedValues));
        await updateMember({ id: member.id, patchedTeamMemberRequest }).unwrap();
      } else {
        await inviteMember({ invitationRequest: body }).unwrap();
      }
      showToast(t(member ? 'common.saved' : 'team.invitationSent'));
      onClose();
    },
  });
  const role = useFormValue(form, (values) => values.role);
  const roleDescription = t(`team.roleDescriptions.${role}`);

  return (
    <FormSheet
      title={member?.name ?? t(`team.inviteTitles.${group}`)}
      message={member?.email ?? (canChooseRole ? undefined : roleDescription)}
      submitLabel={member ? undefined : t('team.sendInvitation')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <form.AppField name="name">
        {(field) => <field.TextField label={t('common.fullName')} autoCapitalize="words" />}
      </form.AppField>
      {!member && (
        <form.AppField name="email">
          {(field) => <field.TextField label={t('common.email')} inputMode="email" />}
        </form.AppField>
      )}
      {canChooseRole && (
        <form.AppField name="role">
          {(field) => (
            <field.ChipField
              label={t('team.role')}
              help={roleDescription}
              options={ROLES_BY_GROUP.staff.map((value) => ({ value, label: t(`team.roles.${value}`) }))}
            />
          )}
        </form.AppField>
      )}
      <FieldRow>
        {group === 'staff' ? (
          <form.AppField name="hourlyRate">
            {(field) => <field.MoneyField label={t('team.hourlyRate')} fill />}
          </form.AppField>
        ) : (
          <form.AppField name="company">{(field) => <field.TextField label={t('team.company')} fill />}</form.AppField>
        )}
        {member ? (
          <form.AppField name="phone">
            {(field) => <field.TextField label={t('common.phone')} inputMode="tel" fill />}
          </form.AppField>
        ) : (
          <form.AppField name="locale">
            {(field) => <field.SelectField label={t('language.title')} options={LANGUAGE_OPTIONS} fill />}
          </form.AppField>
        )}
      </FieldRow>
    </FormSheet>
  );
}
