import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Lead, PipelineSummary, QueryState } from '@/api';
import { EmptyState, QueryBoundary, ScrollBody, SelectSheet, statusAppearances } from '@/components';

import { STAGES } from '../boardGeometry';
import { useMoveLead } from '../hooks/useMoveLead';
import { LeadActionSheet } from './LeadActionSheet';
import { LeadBoard } from './LeadBoard';
import { LeadFormSheet } from './LeadFormSheet';

type LeadSectionProps = { summaryQuery: QueryState<PipelineSummary>; search?: string; onAdd: () => void };

export function LeadSection({ summaryQuery, search, onAdd }: LeadSectionProps) {
  const { t } = useTranslation();
  const { movingLeads, moveLead } = useMoveLead();
  const [sheet, setSheet] = useState<{ name: 'actions' | 'form' | 'stage'; lead: Lead } | null>(null);
  const closeSheet = () => setSheet(null);
  const stageOptions = STAGES.map((stage) => ({
    value: stage,
    label: t(`status.lead.${stage}`),
    icon: statusAppearances[`lead.${stage}`].icon,
  }));
  return (
    <>
      <QueryBoundary query={summaryQuery} skeleton="cards">
        {({ stages }) =>
          stages.some(({ count }) => count > 0) ? (
            <LeadBoard
              totals={stages}
              search={search}
              movingLeads={movingLeads}
              onMoveLead={moveLead}
              onOpenLead={(lead) => setSheet({ name: 'actions', lead })}
            />
          ) : (
            <ScrollBody>
              <EmptyState
                icon={Handshake}
                title={t('crm.noLeads')}
                message={t('crm.noLeadsMessage')}
                action={{ label: t('crm.addLead'), icon: Plus, onPress: onAdd }}
              />
            </ScrollBody>
          )
        }
      </QueryBoundary>
      {sheet?.name === 'actions' && (
        <LeadActionSheet
          lead={sheet.lead}
          onEdit={() => setSheet({ ...sheet, name: 'form' })}
          onChooseStage={() => setSheet({ ...sheet, name: 'stage' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'form' && <LeadFormSheet lead={sheet.lead} onClose={closeSheet} />}
      {sheet?.name === 'stage' && (
        <SelectSheet
          title={t('crm.chooseStage')}
          options={stageOptions}
          value={sheet.lead.stage}
          onChange={(stage) => moveLead(sheet.lead, stage)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
