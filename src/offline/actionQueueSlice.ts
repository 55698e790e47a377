import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PagedEndpointName } from '@/api';
import { clearUserData } from '@/state/sessionSlice';

export type QueuedRequest = {
  /** The ID of the row that shows this action as pending. */
  targetId: string;
  url: string;
  method: 'POST' | 'PUT';
  body: object;
  /** Set when the request changes only its row of this list. The response replaces the row, and nothing is refetched. */
  listName?: PagedEndpointName;
};

export type QueuedAction = QueuedRequest & {
  idempotencyKey: string;
  /** An accepted action stays in the queue until fresh data replaces the cached rows that it overrides. */
  isAccepted: boolean;
};

type ActionQueueState = { actions: QueuedAction[]; refusalMessages: string[]; isReplaying: boolean };

const initialState: ActionQueueState = { actions: [], refusalMessages: [], isReplaying: false };

export const actionQueueSlice = createSlice({
  name: 'actionQueue',
  initialState,
  reducers: {
    appendAction(state, { payload }: PayloadAction<QueuedAction>) {
      state.actions.push(payload);
    },
    acceptAction(state, { payload: idempotencyKey }: PayloadAction<string>) {
      const action = state.actions.find((candidate) => candidate.idempotencyKey === idempotencyKey);
      if (action) {
        action.isAccepted = true;
      }
    },
    refuseAction(state, { payload }: PayloadAction<{ idempotencyKey: string; message: string }>) {
      // The action is missing if its user signed out during the request.
      const index = state.actions.findIndex((action) => action.idempotencyKey === payload.idempotencyKey);
      if (index >= 0) {
        state.actions.splice(index, 1);
        state.refusalMessages.push(payload.message);
      }
    },
    removeAcceptedActions(state) {
      state.actions = state.actions.filter((action) => !action.isAccepted);
    },
    removeAcceptedActionsOfTarget(state, { payload: targetId }: PayloadAction<string>) {
      state.actions = state.actions.filter((action) => !action.isAccepted || action.targetId !== targetId);
    },
    dismissRefusal(state) {
      state.refusalMessages.shift();
    },
    setReplaying(state, { payload }: PayloadAction<boolean>) {
      state.isReplaying = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(clearUserData, () => initialState),
  selectors: {
    selectNextAction: (state) => state.actions.find((action) => !action.isAccepted),
    selectPendingCount: (state) => state.actions.filter((action) => !action.isAccepted).length,
    /** The newest action for `targetId`. Its body overrides the cached row. */
    selectQueuedAction: (state, targetId: string) =>
      state.actions.filter((action) => action.targetId === targetId).pop(),
  },
});

export const {
  appendAction,
  acceptAction,
  refuseAction,
  removeAcceptedActions,
  removeAcceptedActionsOfTarget,
  dismissRefusal,
  setReplaying,
} = actionQueueSlice.actions;
export const { selectNextAction, selectPendingCount, selectQueuedAction } = actionQueueSlice.selectors;
