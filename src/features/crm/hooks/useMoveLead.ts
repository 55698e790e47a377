import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Lead, useUpdateLeadMutation } from '@/api';
import { useDescribeError, useOverlays } from '@/components';
import { useAppDispatch } from '@/state/hooks';

import type { Stage } from '../stages';

/** `movingLeads` carry their new stage until the columns have reloaded, or until the server refuses the move. */
export function useMoveLead() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useOverlays();
  const describeError = useDescribeError();
  const [updateLead] = useUpdateLeadMutation();
  const [movingLeads, setMovingLeads] = useState<Lead[]>([]);

  async function moveLead(lead: Lead, stage: Stage): Promise<void> {
    if (stage === lead.stage) {
      return;
    }
    const movedLead = { ...lead, stage };
    setMovingLeads((leads) => [movedLead, ...leads.filter(({ id }) => id !== lead.id)]);
    const { error } = await updateLead({ id: lead.id, patchedLeadRequest: { stage } });
    if (error) {
      showToast(t('crm.moveFailed', { name: lead.name, reason: describeError(error) }), { isError: true });
    } else {
      showToast(t('crm.moved', { stage: t(`status.lead.${stage}`) }));
      await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    }
    setMovingLeads((leads) => leads.filter((candidate) => candidate !== movedLead));
  }

  return { movingLeads, moveLead };
}
