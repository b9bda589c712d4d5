import {createKeySequence} from '../../../dev/testing/templateFields';
import {starters as english} from '../../i18n/en/starters';
import {starters as spanish} from '../../i18n/es/starters';
import {validateTemplateFields} from '../templateValidation';
import {STARTER_IDS, type StarterId} from './starterDefinitions';
import {buildStarterTemplate, type StarterTemplate} from './starterTemplates';
import {getConversionFactor} from './units';

const createId = createKeySequence();

function buildStarter(
  id: StarterId,
  catalogs: StarterTemplate['newCatalogs'] = [],
  texts = english,
) {
  return buildStarterTemplate(id, {texts, catalogs, createId, createKey: createId});
}

describe.each([
  ['English', english],
  ['Spanish', spanish],
])('in %s', (_, texts) => {
  test.each(STARTER_IDS)('%s can be published', id => {
    expect(validateTemplateFields(buildStarter(id, [], texts).fields)).toEqual([]);
  });

  test('the six starters create each catalog once, under its own name', () => {
    const catalogs: StarterTemplate['newCatalogs'] = [];
    for (const id of STARTER_IDS) {
      catalogs.push(...buildStarter(id, catalogs, texts).newCatalogs);
    }

    expect(catalogs.map(({name}) => name).sort()).toEqual(
      Object.values(texts.catalogs)
        .map(({name}) => name)
        .sort(),
    );
  });
});

test.each(STARTER_IDS)('the conditions of %s name items of their catalogs', id => {
  const {fields, newCatalogs} = buildStarter(id);

  const unknownCodes = fields.filter(({condition}) => {
    const source = fields.find(field => field.key === condition?.fieldKey);
    const catalog = newCatalogs.find(other => other.id === source?.catalogId);
    return condition?.code && !catalog?.items.some(item => item.code === condition.code);
  });

  expect(unknownCodes).toEqual([]);
});

test('every area and volume converts to its own unit', () => {
  expect.hasAssertions();
  for (const {fields} of STARTER_IDS.map(id => buildStarter(id))) {
    for (const field of fields.filter(({unit}) => unit === 'm²' || unit === 'm³')) {
      expect(field.formula?.constant ?? 1).toBe(getConversionFactor(field, fields));
    }
  }
});

test('a catalog with the same name and other items is left alone', () => {
  const lane = {id: 'own', name: 'Lane', items: [{code: 'C1', label: 'Northbound', active: true}]};

  expect(buildStarter('pothole', [lane]).newCatalogs.map(({name}) => name)).toContain('Lane 2');
});
