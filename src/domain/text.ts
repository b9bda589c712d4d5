/** Counts as the server does: a surrogate pair is one character. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function isBlank(text: string | undefined): boolean {
  return text === undefined || text.trim() === '';
}

/** Orders by code unit, which unlike `localeCompare` is the same on every device. */
export function compareText(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Keeps the first `maxLength` code points, without trailing spaces. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('').trimEnd();
}

/** Removes the zero-width spaces and direction marks that other apps put in copied text. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '');
}

/** Gives pasted lines LF endings, and removes their list bullets and invisible characters. */
export function normalizePastedLines(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(/\r\n?/g, '\n')
    .replace(/^ *[•◦▪●][ \t]+/gm, '');
}
