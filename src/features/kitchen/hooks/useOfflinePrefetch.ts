import { useEffect, useRef } from 'react';

import { useAllPagesQuery } from '@/api';
import { useLocale } from '@/i18n';
import { selectIsOffline } from '@/offline/connectionSlice';
import { useAccount, useAppDispatch, useAppSelector } from '@/state/hooks';

import { prefetchWeek } from '../prefetchWeek';
import { useNow } from './useNow';

const REFRESH_INTERVAL_MS = 15 * 60_000;

/** Stores the coming week at launch, when its dishes, portions or times change, and every quarter of an hour. */
export function useOfflinePrefetch(): void {
  const dispatch = useAppDispatch();
  const { role } = useAccount();
  const isOffline = useAppSelector(selectIsOffline);
  const tasksQuery = useAllPagesQuery('listPrepTasks', {}, { skip: role === 'booker' });
  const tasks = tasksQuery.isComplete && tasksQuery.currentData;
  const now = useNow();
  const today = useLocale().toLocalDate(now);
  const intervalIndex = Math.floor(Date.parse(now) / REFRESH_INTERVAL_MS);
  const version = tasks && [intervalIndex, ...tasks.map((task) => [task.id, task.startAt, task.dish.portions])].join();
  const storedVersionRef = useRef('');

  useEffect(() => {
    if (version && version !== storedVersionRef.current && !isOffline) {
      dispatch(prefetchWeek(role, today)).then((isStored) => {
        storedVersionRef.current = isStored ? version : '';
      });
    }
  }, [dispatch, isOffline, role, today, version]);
}
