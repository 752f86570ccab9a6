import { declarationFormSchema } from './declarationForm';

function parseForm(fields) {
  return declarationFormSchema.safeParse({
    hours: [],
    otherEmployer: '',
    otherHours: '',
    ...fields,
  });
}

test('an empty field is no figure, and 0 is a figure', () => {
  expect(parseForm({ hours: [' ', '0', '152,5'] }).data.hours).toEqual([null, 0, 152.5]);
});

test.each([
  [{ hours: ['744.25'] }, ['hours', 0], 'validation.tooHigh'],
  [{ hours: ['8', 'abc'] }, ['hours', 1], 'validation.invalidNumber'],
  [{ otherHours: '8' }, ['otherEmployer'], 'validation.required'],
  [{ otherEmployer: 'Toitures Méridien' }, ['otherHours'], 'check.form.hoursRequired'],
])('%j is refused at %j', (fields, path, message) => {
  expect(parseForm(fields).error.issues).toMatchObject([{ path, message }]);
});
