import type {
  AllergenMatrix,
  DietaryNote,
  DietaryNotePage,
  Guest,
  GuestCount,
  GuestDraft,
  GuestImportRequest,
  GuestLink,
  GuestListReview,
  GuestSummary,
  NewGuestRequest,
  PaginatedGuestList,
  PatchedGuestDetailsRequest,
  RsvpLink,
} from '@/api';

import { buildPage, createId, type FakeRequest, type FakeRoutes, findRow } from '../routing';

const GUEST_VALUES = { name: 'Ann Lee', email: '', rsvp: 'invited', mealRecipeId: null, dietary: '' } as const;

export function buildGuest(overrides: Partial<Guest> = {}): Guest {
  return { id: createId(), ...GUEST_VALUES, hasSharedEmail: false, ...overrides };
}

export function buildGuestDraft(overrides: Partial<GuestDraft> = {}): GuestDraft {
  return { rowNumber: 1, guestId: null, ...GUEST_VALUES, error: '', warnings: [], ...overrides };
}

export function buildGuestSummary(overrides: Partial<GuestSummary> = {}): GuestSummary {
  return {
    headcount: 50,
    guestCount: 40,
    yesCount: 30,
    noCount: 4,
    unansweredCount: 6,
    undecidedCount: 20,
    excessCount: 0,
    invitableCount: 6,
    remindableCount: 0,
    meals: [{ recipeId: 'short-rib', name: 'Short rib', chosenCount: 30, projectedCount: 50 }],
    isEditable: true,
    isRsvpOpen: true,
    ...overrides,
  };
}

export function buildAllergenMatrix(overrides: Partial<AllergenMatrix> = {}): AllergenMatrix {
  return {
    headcount: 50,
    rows: [
      {
        recipeId: 'short-rib',
        name: 'Short rib',
        allergens: ['milk', 'celery'],
        allergensVerified: true,
        portions: 50,
      },
    ],
    columns: [{ allergen: 'milk', dishNames: ['Short rib'], guestCount: 1, isInClientNote: false }],
    otherColumns: [{ allergen: 'celery', dishNames: ['Short rib'], guestCount: 0, isInClientNote: false }],
    atRiskGuestCount: 1,
    reviewCount: 1,
    ...overrides,
  };
}

export function buildDietaryNote(overrides: Partial<DietaryNote> = {}): DietaryNote {
  const id = createId();
  return {
    id,
    guestId: id,
    guestName: 'Ann Lee',
    note: 'No dairy',
    severity: 'menu',
    mentionedAllergens: ['milk'],
    allergens: ['milk'],
    dishNames: ['Short rib'],
    mealName: '',
    ...overrides,
  };
}

function buildRsvpLink(): RsvpLink {
  return { url: `http://127.0.0.1/rsvp/${createId()}`, qrCode: 'data:image/png;base64,AAAA' };
}

export function createGuestsState() {
  const guestListReview: GuestListReview = { drafts: [buildGuestDraft()], ignoredHeadings: [] };
  return {
    guests: [] as Guest[],
    guestSummary: buildGuestSummary(),
    guestListReview,
    rsvpLink: buildRsvpLink(),
    allergenMatrix: buildAllergenMatrix(),
    dietaryNotes: [] as DietaryNote[],
  };
}

export const guestsRoutes: FakeRoutes = {
  'GET /guests': ({ state, query }): PaginatedGuestList =>
    buildPage(
      state.guests.filter((guest) => !query.rsvp || guest.rsvp === query.rsvp),
      query,
    ),
  'POST /guests': ({ state, body }: FakeRequest<NewGuestRequest>): Guest => {
    const guest = buildGuest(body);
    state.guests.push(guest);
    return guest;
  },
  'PATCH /guests/:id': ({ state, id, body }: FakeRequest<PatchedGuestDetailsRequest>): Guest =>
    Object.assign(findRow(state.guests, id), body),
  'DELETE /guests/:id': ({ state, id }) => {
    state.guests = state.guests.filter((guest) => guest.id !== id);
  },
  'POST /guests/:id/invitation': (): GuestCount => ({ guestCount: 1 }),
  'GET /guests/:id/link': (): GuestLink => buildRsvpLink(),
  'POST /guests/:id/link/replace': (): GuestLink => buildRsvpLink(),
  'GET /events/:id/guest-summary': ({ state }): GuestSummary => state.guestSummary,
  'GET /events/:id/rsvp-link': ({ state }): RsvpLink => state.rsvpLink,
  'POST /events/:id/rsvp-link/replace': ({ state }): RsvpLink => (state.rsvpLink = buildRsvpLink()),
  'POST /events/:id/guest-invitations': ({ state }): GuestCount => ({ guestCount: state.guestSummary.invitableCount }),
  'POST /events/:id/guest-reminders': ({ state }): GuestCount => ({ guestCount: state.guestSummary.remindableCount }),
  'POST /events/:id/guest-import/file': ({ state }): GuestListReview => state.guestListReview,
  'POST /events/:id/guest-import/text': ({ state }): GuestListReview => state.guestListReview,
  'POST /events/:id/guest-import': ({ state, body }: FakeRequest<GuestImportRequest>): GuestCount => {
    state.guests.push(...body.guests.map(buildGuest));
    return { guestCount: body.guests.length };
  },
  'GET /events/:id/allergen-matrix': ({ state }): AllergenMatrix => state.allergenMatrix,
  'GET /events/:id/dietary-notes': ({ state, query }): DietaryNotePage => buildPage(state.dietaryNotes, query),
};
