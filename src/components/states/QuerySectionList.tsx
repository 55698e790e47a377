import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { QueryState } from '@/api';
import { spacing } from '@/theme';

import { CardSegment } from './CardSegment';
import { QueryList, type QueryListProps } from './QueryList';

export type ListSection = {
  id: string;
  /** Drawn above the card. */
  heading?: ReactElement;
  /** The rows of the card, each with a key. A section needs at least one. */
  rows: ReactElement[];
};

type QuerySectionListProps<Data> = Pick<QueryListProps<never>, 'emptyState' | 'header' | 'footer'> & {
  query: QueryState<Data>;
  buildSections: (data: Data) => ListSection[];
};

function flattenSections(sections: ListSection[]) {
  return sections.flatMap(({ id, heading, rows }, sectionIndex) =>
    rows.map((row, rowIndex) => ({
      id: `${id}/${row.key}`,
      row,
      heading: rowIndex === 0 && heading,
      hasGapAbove: rowIndex === 0 && sectionIndex > 0,
      isFirst: rowIndex === 0,
      isLast: rowIndex === rows.length - 1,
    })),
  );
}

/** A `QueryList` with one card per section. Each row is virtualized, so a card can be long. */
export function QuerySectionList<Data>({ query, buildSections, ...listProps }: QuerySectionListProps<Data>) {
  const items = query.currentData === undefined ? undefined : flattenSections(buildSections(query.currentData));
  return (
    <QueryList
      {...listProps}
      variant="plain"
      query={{ ...query, currentData: items }}
      renderItem={({ row, heading, hasGapAbove, isFirst, isLast }) => (
        <View style={{ gap: spacing.sm, paddingTop: hasGapAbove ? spacing.cardGap : 0 }}>
          {heading}
          <CardSegment isFirst={isFirst} isLast={isLast}>
            {row}
          </CardSegment>
        </View>
      )}
    />
  );
}
