import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { hasErrorCode, type QueryState } from '@/api';
import { spacing, useTheme } from '@/theme';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useContentPadding } from '../layout/useContentPadding';
import { useRefreshControl } from '../layout/useRefreshControl';
import { Column } from '../primitives/Stack';
import { CardSegment } from './CardSegment';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { RefreshErrorNotice } from './ErrorState';
import { getVisibleData, QueryPlaceholder } from './QueryView';
import type { SkeletonShape } from './ScreenSkeleton';

export type QueryListProps<Item> = {
  query: QueryState<readonly Item[]>;
  renderItem: (item: Item, index: number) => ReactElement;
  /** An element replaces the illustrated state, for a list below other content. */
  emptyState: EmptyStateProps | ReactElement;
  /** When it is not empty, a list without rows says that nothing matches it. */
  search?: string;
  /** `cards` spaces the items apart. `rows` joins them in one card with dividers. `plain` adds nothing. */
  variant?: 'cards' | 'rows' | 'plain';
  skeleton?: SkeletonShape;
  header?: ReactNode;
  footer?: ReactNode;
};

function renderEmptyState(state: EmptyStateProps | ReactElement): ReactElement {
  return 'title' in state ? <EmptyState {...state} /> : state;
}

/** A virtualized list with the loading, empty and error states, pull to refresh and paging. */
export function QueryList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  search,
  variant = 'cards',
  skeleton = variant === 'cards' ? 'cards' : 'rows',
  header,
  footer,
}: QueryListProps<Item>) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const items = getVisibleData(query);
  const hasErrorNotice = query.error && !hasErrorCode(query.error, 'unreachable');
  const noMatchesState = { icon: Search, title: t('common.noMatches'), message: t('common.noMatchesFor', { search }) };
  useAnnouncement(search && items?.length === 0 && noMatchesState.title);
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) =>
        variant !== 'rows' ? (
          <View style={variant === 'cards' && styles.gapBelow}>{renderItem(item, index)}</View>
        ) : (
          <CardSegment isFirst={index === 0} isLast={index + 1 === items?.length}>
            {renderItem(item, index)}
          </CardSegment>
        )
      }
      ListHeaderComponent={
        <Column style={Boolean(header || hasErrorNotice) && styles.gapBelow}>
          {header}
          {items && <RefreshErrorNotice error={query.error} onRetry={query.refetch} />}
        </Column>
      }
      ListEmptyComponent={
        items ? (
          renderEmptyState(search ? noMatchesState : emptyState)
        ) : (
          <QueryPlaceholder query={query} skeleton={skeleton} />
        )
      }
      ListFooterComponent={
        <Column style={variant !== 'cards' && styles.gapAbove}>
          {query.fetchNextPage && query.isFetching && <ActivityIndicator color={color.primary} />}
          {footer}
        </Column>
      }
      onEndReached={() => query.fetchNextPage?.()}
      refreshControl={useRefreshControl(query.refetch)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...useContentPadding(), flexGrow: 1 }}
    />
  );
}

const styles = StyleSheet.create({
  gapBelow: { paddingBottom: spacing.cardGap },
  gapAbove: { paddingTop: spacing.cardGap },
});
