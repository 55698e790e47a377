import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Lead, PipelineSummary, QueryState } from '@/api';
import { EmptyState, QueryBoundary, ScrollBody } from '@/components';

import { useMoveLead } from '../hooks/useMoveLead';
import { BoardSkeleton } from './BoardSkeleton';
import { LeadActionSheet } from './LeadActionSheet';
import { LeadBoard } from './LeadBoard';
import { LeadFormSheet } from './LeadFormSheet';

type LeadSectionProps = { summaryQuery: QueryState<PipelineSummary>; search?: string; onAdd: () => void };

export function LeadSection({ summaryQuery, search, onAdd }: LeadSectionProps) {
  const { t } = useTranslation();
  const { movingLeads, moveLead } = useMoveLead();
  const [openSheet, setOpenSheet] = useState<{ name: 'actions' | 'form'; lead: Lead } | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <QueryBoundary query={summaryQuery} skeleton={<BoardSkeleton />}>
        {({ stages }) =>
          stages.some(({ count }) => count > 0) ? (
            <LeadBoard
              totals={stages}
              search={search}
              movingLeads={movingLeads}
              onMoveLead={moveLead}
              onOpenLead={(lead) => setOpenSheet({ name: 'actions', lead })}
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
      {openSheet?.name === 'actions' && (
        <LeadActionSheet
          lead={openSheet.lead}
          onEdit={() => setOpenSheet({ ...openSheet, name: 'form' })}
          onMove={(stage) => {
            closeSheet();
            moveLead(openSheet.lead, stage);
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet?.name === 'form' && <LeadFormSheet lead={openSheet.lead} onClose={closeSheet} />}
    </>
  );
}
