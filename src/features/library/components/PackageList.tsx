import Archive from 'lucide-react-native/icons/archive';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/api';
import { Button, QueryList, SearchInput, useSearch } from '@/components';
import { useAppNavigation } from '@/navigation';

import { OrderLinkCard } from './OrderLinkCard';
import { PackageRow } from './PackageRow';

const MAX_PACKAGES_WITHOUT_SEARCH = 6;

export function PackageList({ publishedCount }: { publishedCount?: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { search, searchInputProps } = useSearch();
  const [isArchived, setIsArchived] = useState(false);
  const [hasSearch, setHasSearch] = useState(false);
  const query = usePagedQuery('listPackages', { search, isArchived });
  if (!hasSearch && (query.currentData?.length ?? 0) > MAX_PACKAGES_WITHOUT_SEARCH) {
    setHasSearch(true);
  }
  const emptyState = {
    icon: Utensils,
    title: t('library.noPackagesTitle'),
    message: t('library.noPackagesMessage'),
    action: { label: t('library.newPackage'), onPress: () => navigation.navigate('PackageEditor') },
  };
  const isFirstUse = !isArchived && !search && query.currentData?.length === 0;
  return (
    <QueryList
      query={query}
      search={search}
      variant="rows"
      emptyState={isArchived ? { icon: Archive, title: t('library.noArchivedPackages') } : emptyState}
      header={
        <>
          {!isFirstUse && <OrderLinkCard hasPublishedPackage={publishedCount !== 0} />}
          {hasSearch && <SearchInput label={t('common.search')} {...searchInputProps} />}
        </>
      }
      renderItem={(item) => (
        <PackageRow menuPackage={item} onPress={() => navigation.navigate('PackageEditor', { packageId: item.id })} />
      )}
      footer={
        (isArchived || query.currentData) && (
          <Button
            label={t(isArchived ? 'library.showCurrent' : 'library.showArchived')}
            variant="plain"
            onPress={() => setIsArchived(!isArchived)}
          />
        )
      }
    />
  );
}
