import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetPipelineSummaryQuery } from '@/api';
import { Column, Header, HeaderButton, Screen, SearchInput, SegmentedControl, useSearch } from '@/components';
import { InviteButton, TeamMemberList } from '@/features/team';
import { joinDetails, useLocale } from '@/i18n';
import type { ScreenProps } from '@/navigation';
import { spacing } from '@/theme';

import { ClientFormSheet } from '../components/ClientFormSheet';
import { ClientList } from '../components/ClientList';
import { LeadFormSheet } from '../components/LeadFormSheet';
import { LeadSection } from '../components/LeadSection';

const SECTIONS = ['leads', 'clients', 'bookers'] as const;
const MAX_LEADS_WITHOUT_SEARCH = 20;

export function PipelineScreen({ navigation }: ScreenProps<'Pipeline'>) {
  const { t } = useTranslation();
  const { formatWholeMoney } = useLocale();
  const summaryQuery = useGetPipelineSummaryQuery();
  const { search, searchInputProps } = useSearch();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('leads');
  const [isAdding, setIsAdding] = useState(false);
  const summary = summaryQuery.currentData;
  const hasManyLeads = summary?.stages.some(({ count }) => count > MAX_LEADS_WITHOUT_SEARCH);
  const isSearchable = section === 'clients' || (section === 'leads' && hasManyLeads);
  const addAction = {
    label: t(section === 'leads' ? 'crm.addLead' : 'crm.addClient'),
    icon: Plus,
    onPress: () => setIsAdding(true),
  };
  const closeSheet = () => setIsAdding(false);

  const header = (
    <Header
      title={t('crm.title')}
      subtitle={
        summary &&
        joinDetails(t('crm.openLeadCount', { count: summary.openCount }), formatWholeMoney(summary.openValue))
      }
      actions={
        section === 'bookers' ? <InviteButton group="bookers" /> : <HeaderButton variant="header" {...addAction} />
      }
    >
      <SegmentedControl
        options={SECTIONS.map((value) => ({ value, label: t(`crm.sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
    </Header>
  );

  return (
    <Screen header={header}>
      {isSearchable && (
        <Column style={{ paddingHorizontal: spacing.screenGutter, paddingTop: spacing.md }}>
          <SearchInput label={t('common.search')} {...searchInputProps} />
        </Column>
      )}
      {section === 'leads' && (
        <LeadSection summaryQuery={summaryQuery} search={isSearchable ? search : undefined} onAdd={addAction.onPress} />
      )}
      {section === 'clients' && (
        <ClientList
          search={search}
          emptyAction={addAction}
          onSelect={({ id }) => navigation.navigate('ClientDetail', { clientId: id })}
        />
      )}
      {section === 'bookers' && <TeamMemberList group="bookers" />}
      {isAdding && section === 'leads' && <LeadFormSheet onClose={closeSheet} />}
      {isAdding && section === 'clients' && <ClientFormSheet onClose={closeSheet} />}
    </Screen>
  );
}
