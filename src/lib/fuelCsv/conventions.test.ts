import { buildFuellyCsv, buildWaywiserCsv, IMPORT_DAY, parseFillUps } from '@test/builders/fuelCsv';
import { inferConventions } from './conventions';
import { readFuelTable } from './fuelTable';

function getOpenQuestions(text: string) {
  const questions = inferConventions(readFuelTable(text), IMPORT_DAY);
  return questions.filter(({ candidates }) => candidates.length > 1);
}

function buildCsvWithDates(dates: string[]) {
  return buildWaywiserCsv(dates.map((date) => `${date},1000,15,25,yes,no,`));
}

describe('units', () => {
  const gallonsCsv = buildFuellyCsv(['Civic,1000,0,10,3.5,2026-01-10,,0,0'], {
    distance: 'miles',
    volume: 'gallons',
  });

  it('asks which gallon a Fuelly file means', () => {
    expect(getOpenQuestions(gallonsCsv)).toMatchObject([{ candidates: ['usGallon', 'ukGallon'] }]);
  });

  it('applies the answer to the volume, not to the cost', () => {
    expect(parseFillUps(gallonsCsv, { volumeUnit: 'ukGallon' })).toMatchObject([
      { odometerM: 1_609_344, volumeL: expect.closeTo(45.4609, 4), cost: 35 },
    ]);
  });

  it('asks for both units when the header names none', () => {
    const questions = getOpenQuestions('Date,Odometer,Volume,Full tank\n2026-01-10,1000,15,yes');
    expect(questions.map(({ key }) => key)).toEqual(['units', 'volumeUnit']);
  });
});

describe('date order', () => {
  it('is asked for when every date reads both ways', () => {
    expect(getOpenQuestions(buildCsvWithDates(['01/02/2026', '03/04/2026']))).toMatchObject([
      { candidates: ['dayFirst', 'monthFirst'], prompt: expect.stringContaining('“01/02/2026”') },
    ]);
  });

  it('follows the answer', () => {
    const [fillUp] = parseFillUps(buildCsvWithDates(['01/02/2026']), { dateOrder: 'monthFirst' });
    expect(fillUp.date).toBe('2026-01-02');
  });

  it.each([
    ['25/02/2026', '2026-02-01'],
    ['02/25/2026', '2026-01-02'],
  ])('is settled for the whole file by %s', (clearDate, expected) => {
    expect(parseFillUps(buildCsvWithDates(['01/02/2026', clearDate]))[0].date).toBe(expected);
  });

  it('is asked for when the dates contradict each other', () => {
    expect(getOpenQuestions(buildCsvWithDates(['25/02/2026', '02/26/2026']))).toHaveLength(1);
  });

  it('is asked for when a two-digit year could come first', () => {
    expect(getOpenQuestions(buildCsvWithDates(['24-01-15']))).toMatchObject([
      { candidates: ['dayFirst', 'yearFirst'] },
    ]);
  });

  it('is not asked for when it makes no difference', () => {
    expect(getOpenQuestions(buildCsvWithDates(['01/01/2026', '02/02/2026']))).toEqual([]);
  });
});

describe('decimal separator', () => {
  it.each([
    ['15.5', 1234],
    ['"15,5"', 1.234],
  ])('is settled by the volume %s', (volume, expectedCost) => {
    const text = buildWaywiserCsv([`2026-01-10,1000,${volume},"1,234",yes,no,`]);
    expect(parseFillUps(text)[0].cost).toBe(expectedCost);
  });

  it('is asked for when only the volumes suggest that a reading has three decimals', () => {
    const text = buildWaywiserCsv(['2026-01-10,12.345,15.5,25,yes,no,']);
    expect(getOpenQuestions(text)).toMatchObject([{ key: 'decimalSeparator' }]);
  });

  it('is asked for when no other number settles it', () => {
    expect(getOpenQuestions(buildWaywiserCsv(['2026-01-10,12.345,15,25,yes,no,']))).toMatchObject([
      { key: 'decimalSeparator', prompt: expect.stringContaining('“12.345”') },
    ]);
  });
});
