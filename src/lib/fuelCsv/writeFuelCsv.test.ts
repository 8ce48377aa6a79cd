import fc from 'fast-check';
import Papa from 'papaparse';
import { buildFuelEntry } from '@test/builders/fuel';
import { parseFillUps, parseFuelCsv } from '@test/builders/fuelCsv';
import { mergeLog } from './mergeLog';
import { writeFuelCsv } from './writeFuelCsv';

const METRIC_UNITS = { units: 'metric', volumeUnit: 'litre' } as const;

describe('writeFuelCsv', () => {
  it("writes a byte order mark, then the log in the rider's units", () => {
    const entry = buildFuelEntry({
      odometerM: 1_609_344,
      volumeL: 45.4609,
      cost: 70.5,
      note: 'a, b',
    });
    expect(writeFuelCsv('Golf', [entry], { units: 'imperial', volumeUnit: 'ukGallon' })).toBe(
      '\ufeffVehicle,Date,Odometer (mi),Volume (UK gal),Cost,Full tank,Missed previous,Note\r\n' +
        'Golf,2026-01-10,1000,10,70.5,yes,no,"a, b"\r\n',
    );
  });

  it.each(['=1+1', '+49 170', '-5 °C', '@home', '=A1\nsecond line'])(
    'keeps %j as text for a spreadsheet, in a name and in a note',
    (text) => {
      const csv = writeFuelCsv(text, [buildFuelEntry({ note: text })], METRIC_UNITS);
      const cells = Papa.parse<string[]>(csv, { delimiter: ',', newline: '\r\n' }).data[1];
      expect([cells[0], cells[7]]).toEqual([`'${text}`, `'${text}`]);
    },
  );

  it('writes notes that import unchanged', () => {
    const character = fc.constantFrom(...'=+-@\'",;\t\n #aé１');
    const notes = fc.string({ unit: character }).map((text) => text.trim() || null);
    fc.assert(
      fc.property(notes, (note) => {
        const csv = writeFuelCsv('Golf', [buildFuelEntry({ note })], METRIC_UNITS);
        expect(parseFillUps(csv)[0].note).toBe(note);
      }),
      { numRuns: 500 },
    );
  });

  it('writes a file that adds nothing to its own vehicle, in any units', () => {
    const entries = fc
      .record({
        odometerM: fc.double({ min: 0, max: 1.9e9, noNaN: true }),
        volumeL: fc.double({ min: 0.01, max: 499, noNaN: true }),
      })
      .map(buildFuelEntry);
    const units = fc.record({
      units: fc.constantFrom('metric', 'imperial'),
      volumeUnit: fc.constantFrom('litre', 'usGallon', 'ukGallon'),
    });
    fc.assert(
      fc.property(entries, units, (entry, unitSettings) => {
        const [log] = parseFuelCsv(writeFuelCsv('Golf', [entry], unitSettings));
        expect(mergeLog(log, [entry])).toMatchObject({ newFillUps: [], duplicateCount: 1 });
      }),
    );
  });
});
