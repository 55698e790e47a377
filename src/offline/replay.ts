import { nanoid } from '@reduxjs/toolkit';

import { api, isRefusal } from '@/api';
import type { AppThunk } from '@/state/store';

import {
  acceptAction,
  appendAction,
  type QueuedAction,
  type QueuedRequest,
  refuseAction,
  removeAcceptedActions,
  removeAcceptedActionsOfTarget,
  selectNextAction,
  setReplaying,
} from './actionQueueSlice';
import { invalidateAllQueries } from './cacheMiddleware';
import { selectIsOffline } from './connectionSlice';
import { replaceListedRow } from './replaceListedRow';

const { replayAction } = api.injectEndpoints({
  endpoints: (build) => ({
    replayAction: build.mutation<unknown, QueuedAction>({
      query: ({ url, method, body, idempotencyKey }) => ({
        url,
        method,
        body,
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
    }),
  }),
}).endpoints;

/** Persists `request`, then sends it as soon as the server can be reached. */
export function enqueueAction(request: QueuedRequest): AppThunk {
  return async (dispatch, getState, { flushStorage }) => {
    dispatch(appendAction({ ...request, idempotencyKey: nanoid(), isAccepted: false }));
    await flushStorage();
    await dispatch(syncWithServer({ isCacheStale: selectIsOffline(getState()) }));
  };
}

/** Replays the queue in order, then refetches the queries on screen if `isCacheStale` or the replay outdated them. */
export function syncWithServer({ isCacheStale = true } = {}): AppThunk {
  return async (dispatch, getState) => {
    const { actionQueue, connection, session } = getState();
    if (actionQueue.isReplaying || !connection.hasNetwork || !session.tokens) {
      return;
    }
    dispatch(setReplaying(true));
    const isQueueDrained = await dispatch(sendQueuedActions());
    const { actions, refusalMessages } = getState().actionQueue;
    const shouldRefetch =
      isCacheStale || actions.some((action) => action.isAccepted) || refusalMessages !== actionQueue.refusalMessages;
    if (isQueueDrained && shouldRefetch && (await dispatch(refetchQueries()))) {
      dispatch(removeAcceptedActions());
    }
    dispatch(setReplaying(false));
    if (isQueueDrained && selectNextAction(getState())) {
      await dispatch(syncWithServer({ isCacheStale: false })); // An action was queued during the refetch.
    }
  };
}

/** Returns false if an action failed with a retryable error and is still queued. */
function sendQueuedActions(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    for (let action = selectNextAction(getState()); action; action = selectNextAction(getState())) {
      const { data, error } = await dispatch(replayAction.initiate(action, { track: false }));
      if (!error) {
        dispatch(acceptAction(action.idempotencyKey));
        if (action.listName && (await dispatch(replaceListedRow(action.listName, action.targetId, data)))) {
          dispatch(removeAcceptedActionsOfTarget(action.targetId));
        }
      } else if (isRefusal(error)) {
        dispatch(refuseAction({ idempotencyKey: action.idempotencyKey, message: error.message }));
      } else {
        return false;
      }
    }
    return true;
  };
}

/** Returns false if a query failed with a retryable error, and so still holds data from before the replay. */
function refetchQueries(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    // A response in flight may predate the replayed writes, and RTK Query delays an invalidation until it arrives.
    await dispatch(waitUntilQueriesFinish());
    const startedAt = Date.now();
    dispatch(invalidateAllQueries());
    await dispatch(waitUntilQueriesFinish());
    return !Object.values(getState().api.queries).some(
      (query) => query?.error && query.startedTimeStamp >= startedAt && !isRefusal(query.error),
    );
  };
}

export function waitUntilQueriesFinish(): AppThunk {
  return async (dispatch) => {
    const getRunningQueries = () => dispatch(api.util.getRunningQueriesThunk());
    for (let queries = getRunningQueries(); queries.length > 0; queries = getRunningQueries()) {
      await Promise.all(queries);
    }
  };
}
