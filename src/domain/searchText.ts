const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case and accents: "Señal" becomes "senal". */
export function normalizeSearchText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '');
}

export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query)
    .split(/\s+/)
    .filter(word => word !== '');
}

export function containsAllWords(normalizedText: string, words: readonly string[]): boolean {
  return words.every(word => normalizedText.includes(word));
}
