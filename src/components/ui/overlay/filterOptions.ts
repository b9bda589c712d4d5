import type {Option} from '../Segments';

/** Lowercases `text` and strips its diacritics, so that "Señal" matches "senal". */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Indexes `options` once and returns a function that finds those containing every query word. */
export function createOptionFilter<Item extends Option>(
  options: readonly Item[],
): (query: string) => readonly Item[] {
  let searchTexts: string[] | undefined;
  return query => {
    const words = normalizeText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) {
      return options;
    }
    // Built on the first keystroke, so that a sheet of 10,000 options opens without delay.
    const texts = (searchTexts ??= options.map(({label, description = ''}) =>
      normalizeText(`${label} ${description}`),
    ));
    return options.filter((_, index) => words.every(word => texts[index]?.includes(word)));
  };
}
