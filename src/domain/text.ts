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
