import {createI18n} from '../../i18n';
import type {CatalogWithItems} from '../../types/entities';
import {describeItemSample} from './describeCatalog';

const {t} = createI18n('en');
const activeItem = {code: 'L', label: 'Low', active: true};
const inactiveItem = {code: 'H', label: 'High', active: false};

test.each([
  ['no items', [], 'No items yet'],
  ['active and inactive items', [activeItem, inactiveItem], 'Low'],
  ['only inactive items', [inactiveItem], 'No active items'],
])('describes a catalog with %s', (_name, items, expected) => {
  expect(describeItemSample(t, {items} as CatalogWithItems)).toBe(expected);
});
