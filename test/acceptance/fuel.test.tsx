import { addFillUp, renderFuelLog } from '@test/fuelScreens';
import { screen } from '@test/renderApp';

const US_UNITS = { units: 'imperial', volumeUnit: 'usGallon', consumptionUnit: 'usMpg' };

describe('acceptance check 6: fuel consumption', () => {
  it.each([
    { name: 'kilometres', settings: undefined, expected: '5.0 L/100 km' },
    { name: 'miles', settings: US_UNITS, expected: '20.0 mpg' },
  ])('shows $expected for a volume of 15 over 300 $name', async ({ settings, expected }) => {
    await renderFuelLog({ settings, vehicle: { startOdometerM: 3_000_000 } });

    await addFillUp({ Volume: '12', Odometer: '1,000' });
    await addFillUp({ Volume: '15', Odometer: '1,300' });

    expect(screen.getByLabelText(`Average: ${expected}`)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: new RegExp(`1,300.*${expected}`) }),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 7: fuel odometer validation', () => {
  it.each([
    { settings: undefined, unit: 'km' },
    { settings: US_UNITS, unit: 'mi' },
  ])('blocks a reading below the previous one, in $unit', async ({ settings, unit }) => {
    const { listEntries } = await renderFuelLog({ settings });
    await addFillUp({ Volume: '12', Odometer: '1000' });

    await addFillUp({ Volume: '15', Odometer: '999' });

    expect(
      screen.getByText(`Must be at least 1,000 ${unit}, your 11 Jan fill-up.`),
    ).toBeOnTheScreen();
    expect(await listEntries()).toHaveLength(1);
  });
});
