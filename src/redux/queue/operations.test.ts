import {listUnchangedKeys} from './operations';

describe('listUnchangedKeys', () => {
  test('lists the keys of the input whose values equal those shown', () => {
    const shown = {id: 'a', name: 'Pothole', fields: [{key: 'note'}]};
    expect(listUnchangedKeys({name: 'Crack', fields: [{key: 'note'}]}, shown)).toEqual(['fields']);
  });

  test('omits a key whose value was cleared', () => {
    expect(listUnchangedKeys({roadName: undefined}, {roadName: 'Route 15'})).toEqual([]);
  });

  test('lists no key of a new entity, even one without a value', () => {
    expect(listUnchangedKeys({name: 'Route 15', roadName: undefined}, undefined)).toEqual([]);
  });
});
