import {
  buildFuelioCsv,
  buildFuellyCsv,
  buildWaywiserCsv,
  parseFillUps,
  parseFuelCsv,
} from '@test/builders/fuelCsv';

const VALID_ROW = '2026-01-10,1000,15,25,yes,no,';

describe('Fuelio', () => {
  const row = '"2026-01-10 23:30","1000.0","40.5","0","70.25","Ferry, then home","1","1"';

  it('reads the Log section and no other', () => {
    expect(parseFillUps(buildFuelioCsv([row]))).toEqual([
      {
        date: '2026-01-10',
        odometerM: 1_000_000,
        volumeL: 40.5,
        cost: 70.25,
        fullTank: false,
        hasMissedPreviousEntry: true,
        note: 'Ferry, then home',
      },
    ]);
  });

  it('takes the name and tank size from the Vehicle section', () => {
    expect(parseFuelCsv(buildFuelioCsv([row]))).toMatchObject([
      { vehicleName: 'Octavia', tankCapacityL: 50, skippedRows: [] },
    ]);
  });

  it.each([
    ['litres', 40.5],
    ['us gallons', 153.309],
    ['uk gallons', 184.117],
  ])('converts miles and %s', (volume, expectedL) => {
    const [fillUp] = parseFillUps(buildFuelioCsv([row], { distance: 'mi', volume }));
    expect(fillUp).toMatchObject({ odometerM: 1_609_344, volumeL: expect.closeTo(expectedL, 2) });
  });

  it('reads a price of 0 as no cost', () => {
    const [fillUp] = parseFillUps(buildFuelioCsv(['2026-01-10,1000,40,1,0.0,,0,1']));
    expect(fillUp.cost).toBeNull();
  });

  it('skips a row of the second tank', () => {
    const [log] = parseFuelCsv(buildFuelioCsv([row, '2026-01-17,1300,30,1,20,,0,2']));
    expect(log.skippedRows).toMatchObject([{ rowNumber: 7, reason: 'It is for a second tank.' }]);
  });

  it('continues after a note that looks like a section marker', () => {
    const rows = ['2026-01-17,1300,30,1,20,## Log,0,1', row];
    expect(parseFillUps(buildFuelioCsv(rows))).toHaveLength(2);
  });
});

describe('Fuelly', () => {
  it('multiplies the unit price by the volume', () => {
    const [fillUp] = parseFillUps(
      buildFuellyCsv(['"Cuore",1000.0,0,20.5,1.509,2026-01-10,"",0,0']),
    );
    expect(fillUp.cost).toBe(30.93);
  });

  it('reads the partial flag as the opposite of a full tank', () => {
    const rows = ['A,1300,300,20,1.5,2026-01-17,,0,1', 'A,1000,0,20,1.5,2026-01-10,,1,0'];
    expect(parseFillUps(buildFuellyCsv(rows))).toMatchObject([
      { fullTank: false, hasMissedPreviousEntry: false },
      { fullTank: true, hasMissedPreviousEntry: true },
    ]);
  });

  it('splits the rows by vehicle, whatever the case of its name', () => {
    const rows = ['Golf', 'Vespa', 'GOLF'].map((name) => `${name},1000,0,20,1.5,2026-01-10,,0,0`);
    const logs = parseFuelCsv(buildFuellyCsv(rows));
    expect(logs.map((log) => [log.vehicleName, log.rows.length])).toEqual([
      ['Golf', 2],
      ['Vespa', 1],
    ]);
  });

  it('gives a row without a name to the only vehicle', () => {
    const rows = ['Golf', ''].map((name) => `${name},1000,0,20,1.5,2026-01-10,,0,0`);
    expect(parseFuelCsv(buildFuellyCsv(rows))).toHaveLength(1);
  });
});

describe('a file that a spreadsheet has saved again', () => {
  const header = 'Date,Odometer (km),Volume (L),Cost,Full tank,Note';
  const row = '2026-01-31,12345.5,15.25,1024.5,yes,"a, b"';

  it.each([
    ['Windows line ends', `${header}\r\n${row}\r\n`],
    ['old Mac line ends', `${header}\r${row}\r`],
    ['a title and blank rows', `My log\n\n${header}\n,,,,,\n${row}\n \n`],
    ['a separator line', `sep=,\n${header}\n${row}`],
    ['tabs', `${header.replaceAll(',', '\t')}\n2026-01-31\t12345.5\t15.25\t1024.5\tyes\ta, b`],
    [
      'decimal commas',
      `${header.replaceAll(',', ';')}\n31.01.2026;12.345,5;15,25;1.024,50 €;1;a, b`,
    ],
    ['US formats', `${header}\n1/31/26 14:30,"12,345.5",15.25,"$1,024.50",TRUE,"a, b"`],
    ['a serial date', `${header}\n46053.6,12345.5,15.25,1024.5,1.0,"a, b"`],
    ['a month name', `${header}\n31-Jan-26,12345.5,15.25,1024.5,yes,"a, b"`],
    ['an exponent', `${header}\n2026/01/31,1.23455E+04,15.25,1024.5,yes,"a, b"`],
    ['full-width digits', `${header}\n2026-01-31,１２３４５.５,15.25,1024.5,yes,"a, b"`],
    ['spaces after commas', `${header}\n2026-01-31, 12345.5, 15.25, 1024.5, yes, "a, b"`],
    [
      'other columns in another order',
      'NOTE,full_tank,Station,cost,volume (l),odometer (km),date\n"a, b",yes,x,1024.5,15.25,12345.5,2026-01-31',
    ],
  ])('reads like the original with %s', (_, text) => {
    expect(parseFillUps(text)).toEqual(parseFillUps(`${header}\n${row}`));
  });
});

describe('an unusable row', () => {
  it.each([
    ['2026-02-30,1300,15,25,yes,no,', 'The date “2026-02-30” is not a date.'],
    ['2062-01-17,1300,15,25,yes,no,', 'The date “2062-01-17” is in the future.'],
    ['2026-01-17,,15,25,yes,no,', 'The odometer is missing.'],
    ['2026-01-17,#REF!,15,25,yes,no,', 'The odometer “#REF!” is not a number.'],
    ['2026-01-17,2000001,15,25,yes,no,', 'The odometer “2000001” is too high.'],
    ['2026-01-17,1300,0,25,yes,no,', 'The volume “0” is not a number above 0.'],
    ['2026-01-17,1300,1565,25,yes,no,', 'The volume “1565” is too high.'],
    ['2026-01-17,1300,15,-25,yes,no,', 'The cost “-25” is not a number of 0 or more.'],
    ['2026-01-17,1300,15,25,,no,', 'The full or partial mark is missing.'],
    ['2026-01-17,1300,15,25,yes,maybe,', 'The missed mark “maybe” is not yes, no, 1 or 0.'],
    ['2026-01-17,1300,15,25,yes,no,a,b', 'It has more values than the file has columns.'],
  ])('is listed with its number and cause: %s', (row, reason) => {
    const [log] = parseFuelCsv(buildWaywiserCsv([VALID_ROW, row]));
    expect(log.skippedRows).toMatchObject([{ rowNumber: 3, reason }]);
  });
});

describe('an unusable file', () => {
  it.each([
    ['', 'This file is empty.'],
    ['Dear diary', 'This is not a backup, a GPX file, or a fuel log'],
    ['Date,Odometer (km),Full tank\n2026-01-10,1000,yes', 'has no “Volume” column'],
    [buildWaywiserCsv([]), 'This fuel log has no fill-ups.'],
    [buildWaywiserCsv(['soon,1,1,1,yes,no,']), 'Row 2: The date “soon” is not a date.'],
    [buildWaywiserCsv([`${VALID_ROW}"cut`, VALID_ROW]), 'Row 2 has a quotation mark'],
    [buildFuelioCsv([], { volume: 'kWh' }), '“Fuel (kWh)” is not in litres or gallons'],
  ])('is refused with its cause: %#', (text, message) => {
    expect(() => parseFuelCsv(text)).toThrow(message);
  });

  it('is refused past the row limit', () => {
    const text = buildWaywiserCsv(Array(10_001).fill(VALID_ROW));
    expect(() => parseFuelCsv(text)).toThrow('limit of 10,000 rows');
  });
});
