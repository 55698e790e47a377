import type { Direction } from '@/device/DeviceServices';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const DIRECTION_MARKS = { ltr: '\u200E', rtl: '\u200F' };

const INNERMOST_ISOLATE = /[\u2066-\u2068][^\u2066-\u2069]*\u2069/g;
const STRONG_CHARACTER = /[\p{L}\u061C\u200E\u200F]/gu;
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\u200F]/;

function removeIsolates(text: string): string {
  const remainder = text.replace(INNERMOST_ISOLATE, '');
  return remainder === text ? text : removeIsolates(remainder);
}

/** Returns the direction of each letter and direction mark of `text` that is not inside an isolate. */
function listDirections(text: string): Direction[] {
  const characters = removeIsolates(text).match(STRONG_CHARACTER) ?? [];
  return characters.map((character) => (RIGHT_TO_LEFT_CHARACTER.test(character) ? 'rtl' : 'ltr'));
}

/** An isolate ends at a line break, so each line gets its own. */
function isolateLines(text: string): string {
  return text.replace(/.+/g, (line) => FIRST_STRONG_ISOLATE + line + POP_DIRECTIONAL_ISOLATE);
}

/**
 * Returns the direction that the first and last letters of `text` share, or else `fallback`. The first letter alone
 * would misjudge a sentence from the server that starts with a name in another script.
 */
export function detectDirection(text: string, fallback: Direction): Direction {
  const directions = listDirections(text);
  return directions[0] && directions[0] === directions.at(-1) ? directions[0] : fallback;
}

/** Unlike `detectDirection`, it is stable while `text` is being typed. Text without letters is left to right. */
export function getFirstLetterDirection(text: string): Direction {
  return listDirections(text)[0] ?? 'ltr';
}

/** Prefixes a direction mark if a renderer that goes by the first letter would not lay `text` out in `direction`. */
export function markDirection(text: string, direction: Direction): string {
  return getFirstLetterDirection(text) === direction ? text : DIRECTION_MARKS[direction] + text;
}

/** Isolates `text` if it has letters that run against `direction`, the direction of the sentence around it. */
export function isolateOpposingText(text: string, direction: Direction): string {
  if (listDirections(text).every((other) => other === direction)) {
    return text;
  }
  return isolateLines(markDirection(text, detectDirection(text, direction)));
}

/** Keeps the digit groups of a phone or account number in order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

/** Joins the non-empty `parts` on one line. In mixed-direction text, each part keeps its own order. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  const texts = parts.filter((part): part is string => Boolean(part));
  const hasRightToLeftPart = texts.some((text) => RIGHT_TO_LEFT_CHARACTER.test(text));
  // A middle dot looks like the Arabic-Indic zero.
  return hasRightToLeftPart ? texts.map(isolateLines).join(' | ') : texts.join(' · ');
}
