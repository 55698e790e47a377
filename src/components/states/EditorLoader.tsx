import { type ReactNode, useState } from 'react';

import type { QueryState } from '@/api';
import { selectIsOffline } from '@/offline/connectionSlice';
import { useAppSelector } from '@/state/hooks';

import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { getVisibleData, QueryPlaceholder } from './QueryView';
import type { SkeletonShape } from './ScreenSkeleton';

type EditorLoaderProps<Item> = {
  title: string;
  query: QueryState<Item> & { fulfilledTimeStamp?: number };
  skeleton?: SkeletonShape;
  children: (item: Item) => ReactNode;
};

/** A form reads its values once, so this waits for a fresh response and uses the cached one only when none can arrive. */
export function EditorLoader<Item>({ title, query, skeleton = 'form', children }: EditorLoaderProps<Item>) {
  const [openedAt] = useState(Date.now);
  const [wasOpenedOffline] = useState(useAppSelector(selectIsOffline));
  const item = getVisibleData(query);
  const hasSettled = wasOpenedOffline || Boolean(query.error) || (query.fulfilledTimeStamp ?? 0) >= openedAt;
  if (item && hasSettled) {
    return children(item);
  }
  return (
    <Screen header={<Header title={title} isPlain />}>
      <ScrollBody>
        <QueryPlaceholder query={query} skeleton={skeleton} />
      </ScrollBody>
    </Screen>
  );
}
