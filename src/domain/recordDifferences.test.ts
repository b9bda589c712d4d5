import type {Field, FieldValue, Photo} from '../types/api';
import {findPhotoDifference, isFieldDifferent} from './recordDifferences';

const field: Field = {key: 'work', label: 'Work', type: 'multiList', required: false, order: 0};
const photo: Photo = {id: 'first', fieldKey: 'work', sha256: '', width: 1, height: 1};

const withValue = (value?: FieldValue) => ({values: value ? {work: value} : {}, photos: []});
const withPhoto = (changes: Partial<Photo>) => ({values: {}, photos: [{...photo, ...changes}]});

describe('isFieldDifferent', () => {
  it('tells zero from an empty value', () => {
    expect(isFieldDifferent(field, withValue({number: 0}), withValue())).toBe(true);
  });

  it('ignores the order and labels of choices', () => {
    const silt = {code: 'W1', label: 'Silt'};
    const debris = {code: 'W2', label: 'Debris'};
    const left = withValue({choices: [silt, debris]});
    const right = withValue({choices: [debris, {...silt, label: 'Silt removal'}]});

    expect(isFieldDifferent(field, left, right)).toBe(false);
  });

  it('finds a replaced photo', () => {
    expect(isFieldDifferent(field, withPhoto({}), withPhoto({id: 'second'}))).toBe(true);
  });

  it('ignores whether a photo is uploaded', () => {
    expect(isFieldDifferent(field, withPhoto({}), withPhoto({remoteKey: 'key'}))).toBe(false);
  });
});

describe('findPhotoDifference', () => {
  it('marks a photo that the other copy lacks', () => {
    expect(findPhotoDifference(photo, [])).toBe('absent');
  });

  it('marks a photo with another caption', () => {
    expect(findPhotoDifference(photo, [{...photo, caption: 'Inlet'}])).toBe('caption');
  });
});
