import type {CatalogChoice, CatalogItem} from '../../types/api';

export interface ChoiceOption extends CatalogChoice {
  isRecent: boolean;
  /** False for a deactivated item, which is listed only while the record holds it. */
  isActive: boolean;
}

/** Lists the active items in catalog order, after the selected ones that are no longer active. */
export function listChoiceOptions(
  items: readonly CatalogItem[],
  selected: readonly CatalogChoice[],
  recentCodes: readonly string[],
): ChoiceOption[] {
  const activeItems = items.filter(item => item.active);
  const inactiveChoices = selected.filter(
    choice => !activeItems.some(item => item.code === choice.code),
  );
  return [
    ...inactiveChoices.map(choice => ({...choice, isRecent: false, isActive: false})),
    ...activeItems.map(({code, label}) => ({
      code,
      label,
      isRecent: recentCodes.includes(code),
      isActive: true,
    })),
  ];
}

/** Moves the recent options to the front, in the order of `recentCodes`. */
export function sortRecentFirst(
  options: readonly ChoiceOption[],
  recentCodes: readonly string[],
): ChoiceOption[] {
  const recentOptions = options
    .filter(option => option.isRecent)
    .sort((left, right) => recentCodes.indexOf(left.code) - recentCodes.indexOf(right.code));
  return [...recentOptions, ...options.filter(option => !option.isRecent)];
}
