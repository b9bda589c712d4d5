import fc from 'fast-check';
import {defineField, fieldsArbitrary, patchFields} from '../../../dev/testing/templateFields';
import {
  buildField,
  changeFieldType,
  toFieldForm,
  validateFieldForm,
  type FieldForm,
} from './fieldForm';

const numberForm = toFieldForm(defineField('depth'));

test('opening and saving a field changes nothing', () => {
  const boundArbitrary = fc.double({min: -1e9, max: 1e9, noNaN: true}).map(bound => bound + 0);
  fc.assert(
    fc.property(fieldsArbitrary, boundArbitrary, (fields, max) => {
      for (const field of fields.map(item => (item.type === 'number' ? {...item, max} : item))) {
        expect(buildField(toFieldForm(field), 'en')).toStrictEqual(field);
      }
    }),
    {seed: 1},
  );
});

test('reads bounds with a decimal comma and a typographic minus', () => {
  expect(buildField({...numberForm, min: '−1,5', max: ' 2.5 '}, 'es-MX')).toMatchObject({
    min: -1.5,
    max: 2.5,
  });
});

test('a retyped field drops the properties of its former type', () => {
  const form = {...toFieldForm(patchFields[3]!), unit: 'm²', max: '50'};

  expect(buildField(changeFieldType(form, 'photo'), 'en')).toStrictEqual(
    defineField('area', {type: 'photo', order: 3}),
  );
});

test.each<[Partial<FieldForm>, object]>([
  [{label: '  '}, {label: {code: 'required'}}],
  [{type: 'list'}, {catalogId: {code: 'catalog_required'}}],
  [{min: '5', max: '2'}, {min: {code: 'min_above_max', limit: 2}}],
  [{max: '1,500'}, {max: {code: 'invalid'}}],
  [{type: 'photo', min: '1.5'}, {min: {code: 'invalid'}}],
])('rejects %j at its input', (changes, expected) => {
  expect(validateFieldForm({...numberForm, ...changes}, [], 'en')).toEqual(expected);
});

test('ignores the errors of other fields', () => {
  expect(validateFieldForm(numberForm, [defineField('lane', {type: 'list'})], 'en')).toEqual({});
});
