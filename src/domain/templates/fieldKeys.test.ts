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
import {putField} from './fieldEdits';
import {assignVersionKeys, copyFields, hasSameValueType} from './fieldKeys';

function publishChange(key: string, changes: Partial<Field>): Field[] {
  const draft = patchFields.map(field => (field.key === key ? {...field, ...changes} : field));
  return assignVersionKeys(draft, [{fields: patchFields}], createKeySequence());
}

test.each<Partial<Field>>([{label: 'Largo'}, {required: true}, {min: 1, max: 9}])(
  'a field keeps its key after the change %j',
  changes => {
    expect(publishChange('length', changes)[1]?.key).toBe('length');
  },
);

test.each<Partial<Field>>([{type: 'multiList'}, {catalogId: 'lanes'}])(
  'a list gets a new key after the change %j',
  changes => {
    expect(publishChange('severity', changes)[0]?.key).toBe('new1');
  },
);

test('a formula follows an operand whose unit changed to its new key', () => {
  expect(publishChange('width', {unit: 'cm'})[3]?.formula?.fieldKeys).toEqual(['length', 'new1']);
});

test('a copy is valid and shares no key with its original', () => {
  fc.assert(
    fc.property(fieldsArbitrary, fields => {
      const copy = copyFields(fields, createKeySequence());
      expect(validateTemplateFields(copy)).toEqual([]);
      expect(copy.filter(({key}) => fields.some(field => field.key === key))).toEqual([]);
    }),
    {seed: 1},
  );
});

test('a key has one type, catalog and unit in all versions, also from outdated drafts', () => {
  const editArbitrary = fc.tuple(fc.nat(), fc.nat(), valueTypeArbitrary);
  fc.assert(
    fc.property(fieldsArbitrary, fc.array(editArbitrary), (initialFields, edits) => {
      const createKey = createKeySequence();
      const versions = [{fields: initialFields}];
      for (const [versionSeed, fieldSeed, valueType] of edits) {
        const {fields} = versions[versionSeed % versions.length]!;
        const draft = putField(
          fields,
          defineField(fields[fieldSeed % fields.length]!.key, valueType),
        );
        versions.push({fields: assignVersionKeys(draft.fields, versions, createKey)});
      }

      const allFields = versions.flatMap(version => version.fields);
      const firstUses = allFields.map(({key}) => allFields.find(field => field.key === key)!);
      expect(
        allFields.filter((field, index) => !hasSameValueType(field, firstUses[index]!)),
      ).toEqual([]);
      expect(versions.flatMap(version => validateTemplateFields(version.fields))).toEqual([]);
    }),
    {seed: 1},
  );
});
