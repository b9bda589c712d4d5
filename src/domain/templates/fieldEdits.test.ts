import fc from 'fast-check';
import {
  createKeySequence,
  defineField,
  fieldsArbitrary,
  patchFields,
  valueTypeArbitrary,
} from '../../../dev/testing/templateFields';
import type {Field} from '../../types/api';
import {validateTemplateFields} from '../templateValidation';
import {
  deleteField,
  duplicateField,
  moveField,
  putField,
  restoreField,
  type FieldEdit,
} from './fieldEdits';

const listKeys = ({fields}: FieldEdit) => fields.map(field => field.key);
const listRemoved = ({removedReferences}: FieldEdit) =>
  removedReferences.map(({field, property}) => `${field.key}.${property}`);
const countReferences = (fields: Field[]) =>
  fields.filter(field => field.condition).length + fields.filter(field => field.formula).length;

test('deleting an operand turns the calculated field into a typed one', () => {
  const edit = deleteField(patchFields, 'width');

  expect(listRemoved(edit)).toEqual(['area.formula']);
  expect(edit.fields[2]).toStrictEqual(defineField('area', {order: 2}));
});

test('moving a field above its source removes its condition', () => {
  expect(listRemoved(moveField(patchFields, 'hazard', 0))).toEqual(['hazard.condition']);
});

test('a move that keeps sources first removes nothing', () => {
  const edit = moveField(patchFields, 'severity', 3);

  expect(listKeys(edit)).toEqual(['length', 'width', 'area', 'severity', 'hazard']);
  expect(listRemoved(edit)).toEqual([]);
});

test.each<[string, Partial<Field>, string[]]>([
  ['another catalog', {type: 'list', catalogId: 'lanes'}, ['hazard.condition']],
  ['a number', {type: 'number'}, ['hazard.condition']],
  ['a multi-list of the same catalog', {type: 'multiList', catalogId: 'severities'}, []],
])('changing a condition’s source to %s removes %j', (_, properties, expected) => {
  const edit = putField(patchFields, defineField('severity', properties));

  expect(listRemoved(edit)).toEqual(expected);
});

test('a product stays in its unit when the unit of an operand changes, and changes back', () => {
  const fields = putField(patchFields, {...patchFields[3]!, unit: 'm²'}).fields;

  const inCentimeters = putField(fields, defineField('width', {unit: 'cm'})).fields;
  const inMeters = putField(inCentimeters, defineField('width', {unit: 'm'})).fields;

  expect(inCentimeters[3]?.formula?.constant).toBe(0.01);
  expect(inMeters).toStrictEqual(fields);
});

test('a duplicate follows its original, with the same rules and a distinct label', () => {
  const {fields} = duplicateField(patchFields, 'area', 'copy');

  expect(fields[4]).toEqual({...patchFields[3], key: 'copy', label: 'area 2', order: 4});
});

test('undoing a deletion keeps an edit made after it', () => {
  const deleted = deleteField(patchFields, 'width').fields;
  const edited = putField(deleted, defineField('note', {type: 'text'})).fields;

  const edit = restoreField(edited, patchFields, 'width');

  expect(edit.fields).toEqual([...patchFields, defineField('note', {type: 'text', order: 5})]);
});

test('undoing a deletion restores the exact list', () => {
  fc.assert(
    fc.property(fieldsArbitrary, fc.nat(), (fields, seed) => {
      const {key} = fields[seed % fields.length]!;
      expect(restoreField(deleteField(fields, key).fields, fields, key).fields).toEqual(fields);
    }),
    {seed: 1},
  );
});

test('a move reports exactly the references that it removes', () => {
  fc.assert(
    fc.property(fieldsArbitrary, fc.nat(), fc.nat(10), (fields, seed, toIndex) => {
      const edit = moveField(fields, fields[seed % fields.length]!.key, toIndex);
      expect(edit.removedReferences).toHaveLength(
        countReferences(fields) - countReferences(edit.fields),
      );
    }),
    {seed: 1},
  );
});

test('no sequence of edits leaves a broken condition or formula', () => {
  const commandArbitrary = fc.record({
    name: fc.constantFrom('delete', 'undo', 'move', 'retype', 'duplicate'),
    seed: fc.nat(),
    toIndex: fc.nat(10),
    valueType: valueTypeArbitrary,
  });
  fc.assert(
    fc.property(fieldsArbitrary, fc.array(commandArbitrary), (initialFields, commands) => {
      const createKey = createKeySequence();
      let fields = initialFields;
      let deletion = {fields, key: ''};
      for (const {name, seed, toIndex, valueType} of commands) {
        const {key, condition, formula} = fields[seed % fields.length]!;
        if (name === 'delete' && fields.length > 1) {
          deletion = {fields, key};
          fields = deleteField(fields, key).fields;
        } else if (name === 'undo') {
          fields = restoreField(fields, deletion.fields, deletion.key).fields;
        } else if (name === 'move') {
          fields = moveField(fields, key, toIndex).fields;
        } else if (name === 'retype') {
          fields = putField(fields, defineField(key, {...valueType, condition, formula})).fields;
        } else {
          fields = duplicateField(fields, key, createKey()).fields;
        }

        expect(validateTemplateFields(fields)).toEqual([]);
        expect(fields.map(field => field.order)).toEqual([...fields.keys()]);
        for (const field of fields) {
          const source = fields.find(other => other.key === field.condition?.fieldKey);
          expect(field.condition?.code).toBe(source?.catalogId);
        }
      }
    }),
    {seed: 1, numRuns: 300},
  );
});
