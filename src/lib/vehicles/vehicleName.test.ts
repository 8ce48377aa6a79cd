import { getUniqueVehicleName, isVehicleNameTaken } from './vehicleName';

describe('isVehicleNameTaken', () => {
  test.each([
    ['letter case', 'TÉNÉRÉ'],
    ['surrounding spaces', ' Ténéré '],
    ['Unicode composition', 'Ténéré'.normalize('NFD')],
  ])('ignores %s', (_, name) => {
    expect(isVehicleNameTaken(name, ['Ténéré'])).toBe(true);
  });

  test('distinguishes a longer name', () => {
    expect(isVehicleNameTaken('Golf 2', ['Golf'])).toBe(false);
  });
});

describe('getUniqueVehicleName', () => {
  test('keeps a free name', () => {
    expect(getUniqueVehicleName('Golf', ['Polo'])).toBe('Golf');
  });

  test('appends the first free number', () => {
    expect(getUniqueVehicleName('Golf', ['golf', 'Golf (2)'])).toBe('Golf (3)');
  });

  test('truncates the name to fit the suffix within 40 characters', () => {
    const name = 'x'.repeat(40);
    expect(getUniqueVehicleName(name, [name])).toBe(`${'x'.repeat(36)} (2)`);
  });

  test('does not split a surrogate pair', () => {
    const name = `${'x'.repeat(35)}🚲🚲`;
    expect(getUniqueVehicleName(name, [name])).toBe(`${'x'.repeat(35)} (2)`);
  });
});
