import isDeepEqual from 'fast-deep-equal';

/**
 * Returns the properties of `edited` that differ from `initial`. A form saves these over the stored
 * values, which another user may have changed since it opened.
 */
export function pickEdits<Values extends object>(initial: Values, edited: Values): Partial<Values> {
  const edits = Object.entries(edited).filter(
    ([key, value]) => !isDeepEqual(value, initial[key as keyof Values]),
  );
  return Object.fromEntries(edits) as Partial<Values>;
}
