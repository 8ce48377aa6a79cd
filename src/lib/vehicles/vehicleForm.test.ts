import { imperialFormatter, metricFormatter } from '@test/builders/formatterFixtures';
import { buildVehicle } from '@test/builders/records';
import { getErrorMessages } from '@test/getErrorMessages';
import { defineVehicleForm } from './vehicleForm';

const golf = buildVehicle({ id: 'golf', name: 'Golf', tankCapacityL: 50 });
const archivedPolo = buildVehicle({ id: 'polo', name: 'Polo', archived: true });
const allVehicles = [golf, archivedPolo];

describe('a new vehicle', () => {
  const { defaultValues, schema } = defineVehicleForm(metricFormatter, null, allVehicles);
  const validInput = { ...defaultValues, name: 'Vespa' };

  test('needs only a name', () => {
    expect(schema.parse({ ...defaultValues, name: ' Vespa ' })).toEqual({
      name: 'Vespa',
      type: 'motorcycle',
      motorised: true,
      startOdometerM: 0,
      tankCapacityL: null,
    });
  });

  test.each([
    ['a blank name', '  ', 'Enter a name.'],
    ['41 characters', 'x'.repeat(41), 'Keep the name to 40 characters or fewer.'],
    ['a name in use', ' GOLF', 'You already have a vehicle with this name.'],
  ])('cannot have %s', (_, name, expectedMessage) => {
    expect(getErrorMessages(schema, { ...validInput, name })).toEqual([expectedMessage]);
  });

  test.each([
    ['40 characters', 'x'.repeat(40)],
    ['the name of an archived vehicle', 'Polo'],
  ])('can have %s', (_, name) => {
    expect(getErrorMessages(schema, { ...validInput, name })).toEqual([]);
  });

  test.each(['0', '500.1'])('cannot have a tank of %s L', (tankCapacityL) => {
    expect(getErrorMessages(schema, { ...validInput, tankCapacityL })).toEqual([
      'Enter more than 0, up to 500 L.',
    ]);
  });
});

test('the tank limit that is named in gallons is accepted', () => {
  const { defaultValues, schema } = defineVehicleForm(imperialFormatter, golf, allVehicles);
  const getErrors = (tankCapacityL: string) =>
    getErrorMessages(schema, { ...defaultValues, tankCapacityL });
  expect(getErrors('133')).toEqual(['Enter more than 0, up to 132 gal.']);
  expect(getErrors('132')).toEqual([]);
});

describe('an existing vehicle', () => {
  const { defaultValues, schema } = defineVehicleForm(imperialFormatter, golf, allVehicles);

  test('keeps its stored values when the form is untouched', () => {
    expect({ ...golf, ...schema.parse(defaultValues) }).toEqual(golf);
  });

  test('can change the letter case of its name', () => {
    expect(schema.parse({ ...defaultValues, name: 'GOLF' }).name).toBe('GOLF');
  });

  test('keeps its tank size while that field is hidden', () => {
    const input = { ...defaultValues, motorised: false, tankCapacityL: 'invalid' };
    expect(schema.parse(input).tankCapacityL).toBe(50);
  });
});
