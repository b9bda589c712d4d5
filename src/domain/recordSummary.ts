import type {Field, FieldValues, Position} from '../types/api';

const TITLE_EXCERPT_LENGTH = 40;

/** Returns the value of the first coordinates field that has one. */
export function getRecordPosition(
  fields: readonly Field[],
  values: FieldValues,
): Position | undefined {
  return fields.map(field => values[field.key]?.position).find(Boolean);
}

/** Returns the template name plus the first list value, else the start of the first text value. */
export function buildRecordTitle(
  templateName: string,
  fields: readonly Field[],
  values: FieldValues,
): string {
  const orderedValues = fields.map(field => values[field.key]);
  const label = orderedValues.map(value => value?.choices?.[0]?.label).find(Boolean);
  const text = orderedValues.map(value => value?.text?.trim()).find(Boolean);
  const detail = label ?? (text && buildExcerpt(text));
  return detail ? `${templateName} · ${detail}` : templateName;
}

function buildExcerpt(text: string): string {
  const codePoints = Array.from(text.replace(/\s+/g, ' '));
  const excerpt = codePoints.slice(0, TITLE_EXCERPT_LENGTH).join('');
  return codePoints.length > TITLE_EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt;
}
