const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF]/;

/** Lets a user's `text` take its direction from its own first letter. */
export function isolateText(text: string): string {
  return FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

export function hasRightToLeftText(text: string): boolean {
  return RIGHT_TO_LEFT_CHARACTER.test(text);
}

/** Joins the non-empty `parts` with a middle dot. In mixed-direction text, each part keeps its own order. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  const texts = parts.filter((part): part is string => Boolean(part));
  const needsIsolation = texts.some(hasRightToLeftText);
  return texts.map((text) => (needsIsolation ? isolateText(text) : text)).join(' · ');
}

/** Keeps the digit groups of a phone or account number in order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}
