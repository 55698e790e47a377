export function hasSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/**
 * Returns the fields of `values` that differ from `savedValues`. As a PATCH body, they leave another user's newer
 * values in the other fields intact. A change to one field of a group in `fieldGroups` returns the whole group.
 */
export function pickChanges<Values extends object>(
  values: Values,
  savedValues: Values,
  fieldGroups: readonly (readonly (keyof Values)[])[] = [],
): Partial<Values> {
  const changedNames = (Object.keys(values) as (keyof Values)[])
    .filter((name) => !hasSameJson(values[name], savedValues[name]))
    .flatMap((name) => fieldGroups.find((group) => group.includes(name)) ?? [name]);
  return Object.fromEntries(changedNames.map((name) => [name, values[name]])) as Partial<Values>;
}
