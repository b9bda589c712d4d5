import type {starters} from '../../i18n/en/starters';
import type {Condition, Field, Formula, TemplateInput} from '../../types/api';

export type StarterTexts = typeof starters;
export type StarterId = keyof StarterTexts['templates'];
export type StarterCatalogId = keyof StarterTexts['catalogs'];
type StarterFieldKey = keyof StarterTexts['fields'];

/** `key` also selects the translated label. */
interface StarterField extends Pick<Field, 'type' | 'min' | 'max' | 'unit'> {
  key: StarterFieldKey;
  required?: boolean;
  catalog?: StarterCatalogId;
  condition?: Condition;
  formula?: Formula;
}

interface StarterDefinition extends Pick<TemplateInput, 'pdfLayout' | 'photosPerPage'> {
  fields: StarterField[];
}

function defineList(key: StarterFieldKey & StarterCatalogId, required = true): StarterField {
  return {key, type: 'list', catalog: key, required};
}

function defineMultiList(key: StarterFieldKey & StarterCatalogId, required = true): StarterField {
  return {...defineList(key, required), type: 'multiList'};
}

function defineMeasure(key: StarterFieldKey, unit: string | undefined, max: number): StarterField {
  return {key, type: 'number', required: true, min: 0, max, ...(unit && {unit})};
}

function defineProduct(
  key: StarterFieldKey,
  unit: string,
  formula: Omit<Formula, 'operator'> & {fieldKeys: StarterFieldKey[]},
): StarterField {
  return {key, type: 'number', unit, formula: {operator: 'product', ...formula}};
}

function definePhotos(key: StarterFieldKey, required = true): StarterField {
  return {key, type: 'photo', required, max: 4};
}

function showWhen(fieldKey: StarterFieldKey, code: string, field: StarterField): StarterField {
  return {...field, condition: {fieldKey, operator: 'is', code}};
}

const METERS_PER_CENTIMETER = 0.01;
/** The rail of one W-beam panel, net of its lap: 12 ft 6 in. */
const PANEL_LENGTH_METERS = 3.81;

const location: StarterField = {key: 'location', type: 'coordinates', required: true};
const remarks: StarterField = {key: 'remarks', type: 'text'};
const area = defineProduct('area', 'm²', {fieldKeys: ['length', 'width'], decimals: 2});

export const STARTER_DEFINITIONS: Record<StarterId, StarterDefinition> = {
  pothole: {
    pdfLayout: 'photoSheet',
    photosPerPage: 6,
    fields: [
      defineList('repairType'),
      defineList('lane'),
      defineMeasure('length', 'm', 100),
      defineMeasure('width', 'm', 15),
      defineMeasure('depth', 'cm', 100),
      area,
      defineProduct('volume', 'm³', {
        fieldKeys: ['length', 'width', 'depth'],
        constant: METERS_PER_CENTIMETER,
        decimals: 3,
      }),
      defineList('mix'),
      showWhen('repairType', 'B2', defineList('baseMaterial')),
      location,
      definePhotos('before'),
      definePhotos('during'),
      definePhotos('after'),
      remarks,
    ],
  },
  pavement: {
    pdfLayout: 'card',
    photosPerPage: 4,
    fields: [
      defineList('distress'),
      defineList('severity'),
      defineList('lane'),
      defineMeasure('length', 'm', 1000),
      defineMeasure('width', 'm', 15),
      area,
      showWhen('distress', 'D05', defineMeasure('rutDepth', 'mm', 200)),
      showWhen('severity', 'S3', defineList('treatment')),
      location,
      definePhotos('photos'),
      remarks,
    ],
  },
  signs: {
    pdfLayout: 'card',
    photosPerPage: 2,
    fields: [
      defineList('signType'),
      {key: 'signCode', type: 'text'},
      defineList('side'),
      defineMultiList('signDefects', false),
      defineList('signWork'),
      showWhen('signWork', 'T4', defineMeasure('panelWidth', 'cm', 1200)),
      showWhen('signWork', 'T4', defineMeasure('panelHeight', 'cm', 600)),
      showWhen(
        'signWork',
        'T4',
        defineProduct('panelArea', 'm²', {
          fieldKeys: ['panelWidth', 'panelHeight'],
          constant: 0.0001,
          decimals: 2,
        }),
      ),
      location,
      definePhotos('before'),
      {...definePhotos('after'), condition: {fieldKey: 'signWork', operator: 'isNot', code: 'T1'}},
      remarks,
    ],
  },
  drainage: {
    pdfLayout: 'photoSheet',
    photosPerPage: 4,
    fields: [
      defineList('structure'),
      defineList('side'),
      defineMeasure('blockage', '%', 100),
      {
        key: 'blockageCause',
        type: 'text',
        condition: {fieldKey: 'blockage', operator: 'above', number: 50},
      },
      defineMultiList('drainageWork'),
      defineMeasure('length', 'm', 5000),
      showWhen('drainageWork', 'L1', defineMeasure('siltWidth', 'm', 20)),
      showWhen('drainageWork', 'L1', defineMeasure('siltDepth', 'cm', 500)),
      showWhen(
        'drainageWork',
        'L1',
        defineProduct('siltVolume', 'm³', {
          fieldKeys: ['length', 'siltWidth', 'siltDepth'],
          constant: METERS_PER_CENTIMETER,
          decimals: 2,
        }),
      ),
      location,
      definePhotos('before'),
      definePhotos('after'),
      remarks,
    ],
  },
  guardrail: {
    pdfLayout: 'photoSheet',
    photosPerPage: 4,
    fields: [
      defineList('railType'),
      defineList('side'),
      defineList('damageCause'),
      defineMultiList('railParts'),
      showWhen('railParts', 'P1', defineMeasure('panelCount', undefined, 500)),
      showWhen(
        'railParts',
        'P1',
        defineProduct('railLength', 'm', {
          fieldKeys: ['panelCount'],
          constant: PANEL_LENGTH_METERS,
          decimals: 2,
        }),
      ),
      showWhen('railParts', 'P2', defineMeasure('postCount', undefined, 1000)),
      location,
      definePhotos('before'),
      definePhotos('after'),
      remarks,
    ],
  },
  incident: {
    pdfLayout: 'card',
    photosPerPage: 4,
    fields: [
      defineList('incidentType'),
      {key: 'date', type: 'date', required: true},
      {key: 'arrivalTime', type: 'time', required: true},
      showWhen('incidentType', 'I1', defineMeasure('vehicleCount', undefined, 200)),
      showWhen('incidentType', 'I1', defineMeasure('injuredCount', undefined, 500)),
      defineList('closure'),
      {
        ...defineMeasure('closureDuration', 'min', 10_000),
        required: false,
        condition: {fieldKey: 'closure', operator: 'isNot', code: 'C1'},
      },
      defineMultiList('damagedAssets', false),
      {key: 'description', type: 'text', required: true},
      location,
      {key: 'photos', type: 'photo', required: true, max: 12},
      {key: 'signature', type: 'signature'},
    ],
  },
};

export const STARTER_IDS = Object.keys(STARTER_DEFINITIONS) as StarterId[];
