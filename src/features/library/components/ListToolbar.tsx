import Import from 'lucide-react-native/icons/import';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, IconButton, Row, Sheet } from '@/components';

type ListToolbarProps = {
  searchInput: ReactNode;
  importAction: { label: string; onPress: () => void };
  isFiltered: boolean;
  onClearFilters: () => void;
  /** The `FilterGroup` elements of the filter sheet. */
  children: ReactNode;
};

export function ListToolbar({ searchInput, importAction, isFiltered, onClearFilters, children }: ListToolbarProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row gap="sm">
        <Column fill>{searchInput}</Column>
        <IconButton
          icon={SlidersHorizontal}
          label={t('library.filters')}
          variant={isFiltered ? 'primary' : 'surface'}
          onPress={() => setIsSheetOpen(true)}
        />
        <IconButton icon={Import} variant="surface" {...importAction} />
      </Row>
      {isFiltered && <Button label={t('library.clearFilters')} variant="secondary" isSmall onPress={onClearFilters} />}
      {isSheetOpen && (
        <Sheet
          title={t('library.filters')}
          onClose={() => setIsSheetOpen(false)}
          footer={<Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />}
        >
          {children}
        </Sheet>
      )}
    </>
  );
}
