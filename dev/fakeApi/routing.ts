import type { FieldError } from '@/api';

import type { FakeState } from './state';

export type FakeRequest<Body = unknown> = {
  state: FakeState;
  /** The value of the first path parameter. */
  id: string;
  query: Record<string, string | undefined>;
  body: Body;
};

/** Handlers by route, such as `POST /requests/:id/approve`. Annotate each with its generated types. */
export type FakeRoutes = Record<string, (request: FakeRequest<never>) => unknown>;

/** Thrown by a handler to send the API's error body. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fieldErrors: FieldError[] = [],
  ) {
    super(message);
  }
}

export function buildFieldError(field: string, message: string): FakeApiError {
  return new FakeApiError(422, 'invalid_input', message, [{ field, message }]);
}

let lastId = 0;

export function createId(): string {
  lastId += 1;
  return `id-${lastId}`;
}

export function findRow<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) {
    throw new FakeApiError(404, 'not_found', 'We couldn’t find that');
  }
  return row;
}

export function buildPage<Row>(
  rows: Row[],
  query: FakeRequest['query'] = {},
): { nextCursor: string | null; results: Row[] } {
  const search = (query.search ?? '').toLowerCase();
  const matches = rows.filter((row) => JSON.stringify(row).toLowerCase().includes(search));
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + Number(query.pageSize ?? 50);
  return {
    nextCursor: endIndex < matches.length ? String(endIndex) : null,
    results: matches.slice(startIndex, endIndex),
  };
}
