import {defineField} from '../../../dev/testing/templateFields';
import type {FieldError} from '../../types/api';
import type {FormPhoto, RecordForm} from '../../types/entities';
import {findFormErrors} from './formErrors';
import {addPhoto, getRemainingPhotoCount, movePhoto} from './formPhotos';
import {buildFormSections, listInputNames} from './formSections';
import {
  applyDefaultValues,
  createFormState,
  getInputError,
  showInputError,
  type FormState,
} from './formState';
import {
  commitCoordinateText,
  commitKilometerText,
  getCoordinateText,
  getKilometerText,
  getNumberText,
  restoreAutomaticKilometerPoint,
  setCoordinateText,
  setKilometerText,
  setNumberText,
  setPosition,
} from './textInputs';

const PHOTO_FIELD = defineField('photos', {type: 'photo', max: 3});
const FIELDS = [
  defineField('depth', {type: 'number', max: 50}),
  defineField('width', {
    type: 'number',
    condition: {fieldKey: 'depth', operator: 'above', number: 5},
  }),
  defineField('position', {type: 'coordinates'}),
  PHOTO_FIELD,
];
const EMPTY_FORM: RecordForm = {
  recordId: 'record',
  projectId: 'project',
  templateVersionId: 'version',
  createdAt: '2026-03-02T03:30:00Z',
  values: {},
  photos: [],
  rawText: {},
};
const VERTICES = [
  {lat: 19, lng: -99, km: 10},
  {lat: 19.1, lng: -99, km: 20},
];
const NEAR_KM_15 = {lat: 19.05, lng: -98.9999};

function createState(serverErrors?: FieldError[]): FormState {
  const definition = {fields: FIELDS, locale: 'es-MX', vertices: VERTICES};
  return createFormState(definition, EMPTY_FORM, serverErrors);
}

function typeCoordinate(state: FormState, axis: 'lat' | 'lng', text: string): FormState {
  return [...text].reduce(
    (current, key) =>
      setCoordinateText(
        current,
        'position',
        axis,
        getCoordinateText(current, 'position', axis) + key,
      ),
    state,
  );
}

function createPhoto(id: string, fieldKey = 'photos'): FormPhoto {
  return {id, fieldKey, sha256: '', width: 4, height: 3};
}

describe('number input', () => {
  it('reads 1,5 as 1.5', () => {
    expect(setNumberText(createState(), 'depth', '1,5').form.values).toEqual({
      depth: {number: 1.5},
    });
  });

  it('keeps unfinished text on screen', () => {
    expect(getNumberText(setNumberText(createState(), 'depth', '-'), 'depth')).toBe('-');
  });

  it('blocks a draft whose text does not parse, instead of dropping the text', () => {
    expect(findFormErrors(setNumberText(createState(), 'depth', '1,500'), 'draft')).toEqual([
      {field: 'values.depth', code: 'invalid'},
    ]);
  });
});

describe('coordinates input', () => {
  it('reads a decimal comma and a negative longitude typed key by key', () => {
    const state = typeCoordinate(typeCoordinate(createState(), 'lat', '19,43'), 'lng', '-99.13');
    expect(state.form.values.position).toEqual({position: {lat: 19.43, lng: -99.13}});
  });

  it('fills both inputs from a pasted pair', () => {
    const state = setCoordinateText(createState(), 'position', 'lng', '19.43, \u221299.13');
    expect(state.form.values.position).toEqual({position: {lat: 19.43, lng: -99.13}});
  });

  it('reads a pair that is typed key by key only once it is complete', () => {
    const typed = typeCoordinate(createState(), 'lat', '19.43, -99.13');
    expect(commitCoordinateText(typed, 'position', 'lat').form.values.position).toEqual({
      position: {lat: 19.43, lng: -99.13},
    });
  });

  it('keeps the longitude while the latitude is empty', () => {
    const located = setPosition(createState(), 'position', NEAR_KM_15);
    const edited = setCoordinateText(located, 'position', 'lat', '');
    expect(getCoordinateText(edited, 'position', 'lng')).toBe('-98.999900');
  });

  it('drops the accuracy of a fix that is edited', () => {
    const located = setPosition(createState(), 'position', {...NEAR_KM_15, accuracyMeters: 4});
    const edited = setCoordinateText(located, 'position', 'lat', '19.06');
    expect(edited.form.values.position).toEqual({position: {...NEAR_KM_15, lat: 19.06}});
  });

  it('reports a latitude without a longitude on save', () => {
    expect(findFormErrors(typeCoordinate(createState(), 'lat', '19'), 'draft')).toEqual([
      {field: 'values.position', code: 'required'},
    ]);
  });
});

describe('kilometer point', () => {
  it('is filled in from the position', () => {
    expect(setPosition(createState(), 'position', NEAR_KM_15).form).toMatchObject({
      km: 15,
      linearReference: {isKmAutomatic: true, side: 'right'},
    });
  });

  it('is not replaced once it is typed', () => {
    const typed = setKilometerText(createState(), 'km', '12+345');
    expect(setPosition(typed, 'position', NEAR_KM_15).form.km).toBe(12.345);
  });

  it('returns to the automatic value on request', () => {
    const typed = setKilometerText(setPosition(createState(), 'position', NEAR_KM_15), 'km', '1');
    expect(getKilometerText(restoreAutomaticKilometerPoint(typed), 'km')).toBe('15+000');
  });

  it.each([
    ['too_far', {lat: 19.05, lng: -98}],
    ['inaccurate', {...NEAR_KM_15, accuracyMeters: 80}],
  ])('stays empty with the reason %s', (reason, position) => {
    const state = setPosition(createState(), 'position', position);
    expect([state.form.km, state.kmSkipReason]).toEqual([undefined, reason]);
  });

  it('is rewritten as km+m on blur', () => {
    const typed = setKilometerText(createState(), 'kmEnd', '12,5');
    expect(getKilometerText(commitKilometerText(typed, 'kmEnd'), 'kmEnd')).toBe('12+500');
  });
});

describe('conditional field', () => {
  const shown = setNumberText(createState(), 'depth', '9');

  it('has its value again after it is hidden and shown', () => {
    const hidden = setNumberText(setNumberText(shown, 'width', '2'), 'depth', '1');
    expect(setNumberText(hidden, 'depth', '9').evaluation.values.width).toEqual({number: 2});
  });

  it('does not block a save with its text while hidden', () => {
    const hidden = setNumberText(setNumberText(shown, 'width', 'x'), 'depth', '1');
    expect(findFormErrors(hidden, 'submitted')).toEqual([]);
  });
});

describe('errors on screen', () => {
  const tooDeep = setNumberText(createState(), 'depth', '60');

  it('do not appear while typing', () => {
    expect(tooDeep.errors).toEqual([]);
  });

  it('appear on blur', () => {
    expect(showInputError(tooDeep, 'values.depth').errors).toMatchObject([{code: 'above_maximum'}]);
  });

  it('leave as soon as the value is corrected', () => {
    expect(setNumberText(showInputError(tooDeep, 'values.depth'), 'depth', '6').errors).toEqual([]);
  });

  it.each([
    ['depth', undefined],
    ['width', 'invalid'],
  ])('include a server error of depth until depth is edited (editing %s)', (key, expectedCode) => {
    const rejected = createState([{field: 'values.depth', code: 'invalid'}]);
    expect(getInputError(setNumberText(rejected, key, '1'), 'values.depth')?.code).toBe(
      expectedCode,
    );
  });
});

describe('photos', () => {
  const photos = [createPhoto('a'), createPhoto('other', 'signature'), createPhoto('b')];
  const state = photos.reduce(addPhoto, createState());

  it('move past the photos of other fields', () => {
    const moved = movePhoto(state, createPhoto('b'), -1);
    expect(moved.form.photos.map(photo => photo.id)).toEqual(['b', 'other', 'a']);
  });

  it('count against the limit of their own field', () => {
    expect(getRemainingPhotoCount(state, PHOTO_FIELD)).toBe(1);
  });

  it('count against the limit of the record', () => {
    const many = Array.from({length: 200}, (_, index) => createPhoto(String(index), 'other'));
    expect(getRemainingPhotoCount(many.reduce(addPhoto, createState()), PHOTO_FIELD)).toBe(0);
  });
});

describe('applyDefaultValues', () => {
  it("sets only required dates and times, in the project's time zone", () => {
    const fields = [
      defineField('day', {type: 'date', required: true}),
      defineField('hour', {type: 'time', required: true}),
      defineField('dueDay', {type: 'date'}),
    ];
    expect(applyDefaultValues(EMPTY_FORM, fields, 'America/Mexico_City').values).toEqual({
      day: {date: '2026-03-01'},
      hour: {time: '21:30'},
    });
  });
});

describe('sections', () => {
  it('share a card between consecutive short fields', () => {
    const kinds = buildFormSections(FIELDS).map(section => section.kind);
    expect(kinds).toEqual(['details', 'coordinates', 'photo']);
  });

  it('put the kilometer point after the coordinates', () => {
    expect(listInputNames(FIELDS).slice(2, 4)).toEqual(['values.position', 'km']);
  });

  it('put the kilometer point first when the coordinates can be hidden', () => {
    const fields = FIELDS.map(field => ({...field, condition: FIELDS[1]?.condition}));
    expect(listInputNames(fields)[0]).toBe('km');
  });
});
