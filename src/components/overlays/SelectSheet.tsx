import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '@/theme';

import { OptionRow } from '../controls/OptionRow';
import { SearchInput } from '../controls/SearchInput';
import type { Option, SelectionProps } from '../controls/selection';
import { IconTile } from '../display/IconTile';
import { Column } from '../primitives/Stack';
import { Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 20;

type SelectSheetProps<Value> = SelectionProps<Value> & { title: string; onClose: () => void };

export function SelectSheet<Value>({ title, options, value, onChange, onClose }: SelectSheetProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');

  function renderOption(option: Option<Value>) {
    const selectOption = () => {
      onClose();
      onChange(option.value);
    };
    return (
      <OptionRow
        key={String(option.value)}
        title={option.label}
        subtitle={option.description}
        leading={option.icon && <IconTile icon={option.icon} />}
        isChecked={option.value === value}
        onPress={selectOption}
      />
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Column gap="none" role="radiogroup">
          {options.map(renderOption)}
        </Column>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} hasList>
      <FlashList
        data={options.filter((option) => option.label.toLowerCase().includes(search.trim().toLowerCase()))}
        renderItem={({ item }) => renderOption(item)}
        ListHeaderComponent={<SearchInput label={t('common.search')} value={search} onChangeText={setSearch} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ padding: spacing.screenGutter }}
      />
    </Sheet>
  );
}
