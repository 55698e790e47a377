import { type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme';

import { useAsyncAction } from '../hooks/useAsyncAction';

export function useRefreshControl(onRefresh?: () => unknown): ReactElement<RefreshControlProps> | undefined {
  const { primary } = useTheme().color;
  const [refresh, isRefreshing] = useAsyncAction(() => onRefresh?.());
  return (
    onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={primary} colors={[primary]} />
  );
}
