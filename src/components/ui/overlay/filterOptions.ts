import {containsAllWords, normalizeSearchText, splitSearchWords} from '../../../domain/searchText';
import type {Option} from '../Segments';

/** Returns a function that finds the options containing every query word, ignoring case and accents. */
export function createOptionFilter<Item extends Option>(
  options: readonly Item[],
): (query: string) => readonly Item[] {
  let searchTexts: string[] | undefined;
  return query => {
    const words = splitSearchWords(query);
    if (words.length === 0) {
      return options;
    }
    // Built on the first keystroke, so that a sheet of 10,000 options opens without delay.
    const texts = (searchTexts ??= options.map(({label, description = ''}) =>
      normalizeSearchText(`${label} ${description}`),
    ));
    return options.filter((_, index) => containsAllWords(texts[index] ?? '', words));
  };
}
