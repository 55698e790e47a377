import type {
  EventBriefing,
  KitchenDish,
  NewRunSheetItemRequest,
  PaginatedEventBriefingList,
  PaginatedPrepTaskList,
  PaginatedRecipeList,
  PaginatedScaledRecipeList,
  PatchedRunSheetItemRequest,
  PrepTask,
  PrepTaskDurationRequest,
  PrepTaskTickRequest,
  RunSheetItem,
  ScaledRecipe,
} from '@/api';

import { buildPage, createId, type FakeRequest, type FakeRoutes, findRow } from '../routing';
import type { FakeState } from '../state';
import { buildEventReference } from './staffing';

export function buildKitchenDish(overrides: Partial<KitchenDish> = {}): KitchenDish {
  return {
    recipeId: createId(),
    name: 'Barley salad',
    station: 'cold',
    portions: 30,
    chosenCount: 0,
    undecidedCount: 0,
    allergens: [],
    allergensVerified: true,
    ...overrides,
  };
}

export function buildPrepTask(overrides: Partial<PrepTask> = {}): PrepTask {
  return {
    id: createId(),
    event: buildEventReference(),
    dish: buildKitchenDish(),
    station: 'cold',
    startAt: '2027-01-12T09:00:00Z',
    firstListedDate: '2027-01-12',
    durationMin: 30,
    overnight: false,
    done: false,
    doneAt: null,
    missingPortions: 0,
    ...overrides,
  };
}

export function buildRunSheetItem(overrides: Partial<RunSheetItem> = {}): RunSheetItem {
  return { id: createId(), title: 'Load the van', offsetMin: -55, startAt: '2027-01-12T11:35:00Z', ...overrides };
}

export function createKitchenState() {
  return {
    prepTasks: [] as PrepTask[],
    runSheetItems: [] as RunSheetItem[],
    kitchenAlerts: [] as EventBriefing['alerts'],
  };
}

function readAlerts({ kitchenAlerts: alerts }: FakeState) {
  return {
    alerts,
    noteCount: alerts.length,
    matchCount: alerts.filter(({ severity }) => severity !== 'review').length,
  };
}

function readBriefing(state: FakeState, eventId: string): EventBriefing {
  const tasks = state.prepTasks.filter(({ event }) => event.id === eventId);
  return {
    ...readAlerts(state),
    event: tasks[0]?.event ?? buildEventReference({ id: eventId }),
    headcount: 30,
    packageName: 'Working Lunch',
    locationName: 'Main kitchen',
    dietaryNotes: state.kitchenAlerts.find(({ guestId }) => !guestId)?.note ?? '',
    dishes: tasks.map(({ dish }) => ({ courseName: 'Lunch', matchCount: 0, ...dish })),
    runSheetItems: state.runSheetItems,
    matchedAllergens: state.kitchenAlerts.flatMap(({ allergens }) => allergens),
  };
}

function readScaledRecipe({ id, event, dish }: PrepTask): ScaledRecipe {
  return {
    taskId: id,
    eventId: event.id,
    dish,
    lines: [{ name: 'Pearl barley', qty: '1.8', unit: 'kg', allergens: ['gluten'], allergensVerified: true }],
    method: '1. Simmer the barley.\n2. Dress it while warm.',
  };
}

function addRunSheetItem(state: FakeState, overrides?: Partial<RunSheetItem>): RunSheetItem {
  const item = buildRunSheetItem(overrides);
  state.runSheetItems.push(item);
  return item;
}

export const kitchenRoutes: FakeRoutes = {
  'GET /prep-tasks': ({ state, query }): PaginatedPrepTaskList => buildPage(state.prepTasks, query),
  'PUT /prep-tasks/:id': ({ state, id, body: { done } }: FakeRequest<PrepTaskTickRequest>): PrepTask =>
    Object.assign(findRow(state.prepTasks, id), {
      done,
      doneAt: done ? new Date().toISOString() : null,
      missingPortions: 0,
    }),
  'PUT /prep-tasks/:id/duration': ({ state, id, body }: FakeRequest<PrepTaskDurationRequest>): PrepTask =>
    Object.assign(findRow(state.prepTasks, id), body),
  'GET /prep-tasks/library-recipes': ({ state, query }): PaginatedRecipeList => buildPage(state.recipes, query),
  'GET /prep-tasks/recipes': ({ state, query }): PaginatedScaledRecipeList =>
    buildPage(state.prepTasks.map(readScaledRecipe), query),
  'GET /prep-tasks/:id/recipe': ({ state, id }): ScaledRecipe => readScaledRecipe(findRow(state.prepTasks, id)),
  'POST /prep-sheet/email': () => null,
  'GET /events/briefings': ({ state, query }): PaginatedEventBriefingList =>
    buildPage(
      [...new Set(state.prepTasks.map(({ event }) => event.id))].map((eventId) => readBriefing(state, eventId)),
      query,
    ),
  'GET /events/:id/briefing': ({ state, id }): EventBriefing => readBriefing(state, id),
  'POST /events/:id/run-sheet/starter-items': ({ state }) => void addRunSheetItem(state),
  'POST /run-sheet-items': ({ state, body }: FakeRequest<NewRunSheetItemRequest>): RunSheetItem =>
    addRunSheetItem(state, body),
  'PATCH /run-sheet-items/:id': ({ state, id, body }: FakeRequest<PatchedRunSheetItemRequest>): RunSheetItem =>
    Object.assign(findRow(state.runSheetItems, id), body),
  'DELETE /run-sheet-items/:id': ({ state, id }) => {
    state.runSheetItems = state.runSheetItems.filter((item) => item.id !== id);
  },
};
