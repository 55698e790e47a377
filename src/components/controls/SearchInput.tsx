import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { radius, size } from '@/theme';

import { useIsLargeText } from '../primitives/fontScale';
import { IconButton } from './IconButton';
import { Input } from './Input';

type SearchInputProps = { label: string; value: string; onChangeText: (text: string) => void; autoFocus?: boolean };

export function SearchInput(props: SearchInputProps) {
  const { t } = useTranslation();
  return (
    <Input
      {...props}
      role="searchbox"
      icon={Search}
      placeholder={useIsLargeText() ? t('common.search') : props.label}
      returnKeyType="search"
      autoCorrect={false}
      autoCapitalize="none"
      boxStyle={{ minHeight: size.inputCompact, borderRadius: radius.pill }}
      accessory={
        props.value !== '' && (
          <IconButton icon={X} label={t('common.clearSearch')} onPress={() => props.onChangeText('')} />
        )
      }
    />
  );
}
