import {toProjectFormValues, toProjectInput, validateProjectForm} from './projectForm';

const values = {
  name: 'Route 15 upkeep',
  contractNumber: 'CM-15',
  roadName: '',
  kmStart: '',
  kmEnd: '',
  timeZone: 'America/Mexico_City',
};

test('accepts a project without a road or km range', () => {
  expect(validateProjectForm(values)).toEqual([]);
});

test('requires a name and a contract number', () => {
  expect(validateProjectForm({...values, name: ' ', contractNumber: ''})).toEqual([
    {field: 'name', code: 'required'},
    {field: 'contractNumber', code: 'required'},
  ]);
});

test('rejects a km that does not parse, rather than dropping it', () => {
  expect(validateProjectForm({...values, kmStart: '12+'})).toEqual([
    {field: 'kmStart', code: 'invalid'},
  ]);
});

test('rejects a range that ends before it starts', () => {
  expect(validateProjectForm({...values, kmStart: '20', kmEnd: '19+999'})).toEqual([
    {field: 'kmEnd', code: 'min_above_max'},
  ]);
});

test('an unedited form yields the same project, including km 0', () => {
  const project = {...toProjectInput(values), roadName: 'Toluca', kmStart: 0, kmEnd: 12.345};
  expect(toProjectInput(toProjectFormValues(project))).toEqual(project);
});
