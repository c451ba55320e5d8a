import { createSampleVehicle } from '@dev/seed/createSampleVehicle';

import { createFormValues, parseVehicleForm, validateVehicleForm } from './vehicleFields';

const NAMED_FORM = { ...createFormValues(null, 'metric'), name: 'Rental 9' };

it('accepts a form with only a name', () => {
  expect(validateVehicleForm(NAMED_FORM)).toEqual({});
});

it('requires a name that is not blank', () => {
  expect(validateVehicleForm({ ...NAMED_FORM, name: '  ' })).toEqual({ name: 'required' });
});

it.each([
  [40, {}],
  [41, { name: 'tooLong' }],
])('validates a name of %i characters as %j', (length, expectedErrors) => {
  expect(validateVehicleForm({ ...NAMED_FORM, name: 'x'.repeat(length) })).toEqual(expectedErrors);
});

it.each(['118,5', '118.5', ' 118,50 '])('parses the power "%s" as 118.5', (powerHp) => {
  expect(parseVehicleForm({ ...NAMED_FORM, powerHp }, null, 'metric').powerHp).toBe(118.5);
});

it.each(['1,058', '12.500', '-80', '1e3', 'heavy'])('refuses the weight "%s"', (weightKg) => {
  expect(validateVehicleForm({ ...NAMED_FORM, weightKg })).toEqual({ weightKg: 'number' });
});

it.each(['19', '2019.5'])('refuses the year "%s"', (year) => {
  expect(validateVehicleForm({ ...NAMED_FORM, year })).toEqual({ year: 'wholeNumber' });
});

it('stores a weight typed in pounds as kilograms', () => {
  const { weightKg } = parseVehicleForm({ ...NAMED_FORM, weightKg: '400' }, null, 'imperial');

  expect(weightKg).toBeCloseTo(181.437, 3);
});

it('alters no stored value when an imperial form is saved unchanged', () => {
  const vehicle = createSampleVehicle({ id: 'vehicle', weightKg: 190.3 });

  const saved = parseVehicleForm(createFormValues(vehicle, 'imperial'), vehicle, 'imperial');

  expect({ ...vehicle, ...saved }).toEqual(vehicle);
});
