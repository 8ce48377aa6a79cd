import { createDateFormatter } from '@/lib/format/dateFormatter';
import { createNumberFormatter } from '@/lib/format/numberFormatter';
import { getDefaultSettings } from '@/lib/settings';
import { buildFuelEntry, buildFuelLog } from '@test/builders/fuel';
import { defineFillUpForm, type FillUpFormContext, type FillUpInput } from './fillUpForm';

const LOCALE = {
  languageTag: 'en-IE',
  regionCode: 'IE',
  currencyCode: 'EUR',
  uses24HourClock: true,
};

/** Dated 10, 17 and 24 January 2026. */
const ENTRIES = buildFuelLog([{ odometerKm: 1000 }, { odometerKm: 1300 }, { odometerKm: 1600 }]);

type Options = Partial<FillUpFormContext> & { regionCode?: string };

function defineForm({ regionCode = 'IE', ...context }: Options = {}) {
  const formatter = {
    ...createNumberFormatter(LOCALE, getDefaultSettings(regionCode)),
    ...createDateFormatter(LOCALE),
  };
  return defineFillUpForm(formatter, {
    entries: ENTRIES,
    editedEntry: null,
    totalOdometerM: 2_000_000,
    initialOdometerM: 2_000_000,
    today: '2026-02-01',
    ...context,
  });
}

/** Returns the fill-up to store, or the first error message. */
function submit(changes: Partial<FillUpInput>, options: Options = {}) {
  const { defaultValues, createSchema } = defineForm(options);
  const input = { ...defaultValues, volumeL: defaultValues.volumeL || '15', ...changes };
  const result = createSchema(input.date).safeParse(input);
  return result.success ? result.data : result.error.issues[0].message;
}

describe('a new entry', () => {
  it('starts as a full tank today at the total odometer', () => {
    expect(submit({})).toMatchObject({ date: '2026-02-01', odometerM: 2_000_000, fullTank: true });
  });

  it('is at least the highest reading dated before its day', () => {
    expect(submit({ odometerM: '1599' })).toBe('Must be at least 1,600 km, your 24 Jan fill-up.');
  });

  it('is at least the highest reading on its own day', () => {
    expect(submit({ date: '2026-01-17', odometerM: '1299' })).toMatch('at least 1,300 km');
  });

  it('is at most the lowest reading dated after it', () => {
    expect(submit({ date: '2026-01-12', odometerM: '1301' })).toBe(
      'Must be at most 1,300 km, your 17 Jan fill-up.',
    );
  });

  it('can be dated between two entries', () => {
    expect(submit({ date: '2026-01-12', odometerM: '1100' })).toMatchObject({
      odometerM: 1_100_000,
    });
  });

  it('cannot be dated in the future', () => {
    expect(submit({ date: '2026-02-02' })).toBe('Choose today or an earlier day.');
  });

  it('can exceed the total by 1 km', () => {
    expect(submit({ odometerM: '2001' })).toMatchObject({ odometerM: 2_001_000 });
  });

  it('cannot exceed the total by more', () => {
    expect(submit({ odometerM: '2002' })).toBe('That is above this vehicle’s odometer, 2,000 km.');
  });

  it('offers an odometer update for a reading above the total', () => {
    expect(defineForm().getReadingAboveTotalM('2,500', '2026-02-01')).toBe(2_500_000);
  });

  it('offers no odometer update for a reading that a later entry rules out', () => {
    expect(defineForm().getReadingAboveTotalM('2500', '2026-01-12')).toBeNull();
  });

  it('accepts the previous reading retyped in miles, and stores it exactly', () => {
    // 1,600 km is 994.2 mi, so 994 mi is 312 m below it.
    expect(submit({ odometerM: '994' }, { regionCode: 'GB' })).toMatchObject({
      odometerM: 1_600_000,
    });
  });

  it('names a limit in miles', () => {
    expect(submit({ odometerM: '993' }, { regionCode: 'GB' })).toMatch('at least 994 mi');
  });
});

describe('an edited entry', () => {
  const editedEntry = ENTRIES[1];

  it.each([
    ['999', 'at least 1,000 km'],
    ['1601', 'at most 1,600 km'],
  ])('is checked against both neighbours: %s', (odometerM, expected) => {
    expect(submit({ odometerM }, { editedEntry })).toMatch(expected);
  });

  it('is not limited by its own stored reading', () => {
    expect(submit({ odometerM: '1200' }, { editedEntry })).toMatchObject({ odometerM: 1_200_000 });
  });

  it('stays before a later entry of the same day', () => {
    const entries = ENTRIES.map((entry) => ({ ...entry, date: editedEntry.date }));
    expect(submit({ odometerM: '1400' }, { entries, editedEntry })).toMatchObject({
      odometerM: 1_400_000,
    });
  });

  it('can move after the entry of another day', () => {
    const result = submit({ date: '2026-01-24', odometerM: '1700' }, { editedEntry });
    expect(result).toMatchObject({ date: '2026-01-24', odometerM: 1_700_000 });
  });

  it('can move past an entry with the same day and reading', () => {
    const partialEntry = { ...editedEntry, id: 'partial', fullTank: false };
    const options = { entries: [...ENTRIES, partialEntry], editedEntry: partialEntry };
    expect(submit({ odometerM: '1400' }, options)).toMatchObject({ odometerM: 1_400_000 });
  });

  it('is checked again when only its date changes', () => {
    expect(submit({ date: '2026-01-30' }, { editedEntry })).toMatch('at least 1,600 km');
  });

  it('keeps a valid reading after a deleted ride has lowered the total', () => {
    const result = submit({ date: '2026-01-18' }, { editedEntry, totalOdometerM: 1_100_000 });
    expect(result).toMatchObject({ odometerM: 1_300_000 });
  });

  it('changes no stored value when it is saved untouched in other units', () => {
    const entry = buildFuelEntry({ odometerM: 1_234_567.8, volumeL: 12.34567, cost: 22.555 });
    const result = submit({}, { entries: [entry], editedEntry: entry, regionCode: 'US' });
    expect({ ...entry, ...(result as object) }).toEqual(entry);
  });
});

describe('numbers', () => {
  it.each(['15,65', '15.65'])('reads the volume %s as 15.65 L', (volumeL) => {
    expect(submit({ volumeL })).toMatchObject({ volumeL: 15.65 });
  });

  it('reads three digits after a separator as decimals in a volume and thousands in a reading', () => {
    expect(submit({ volumeL: '1,750', odometerM: '1,750' })).toMatchObject({
      volumeL: 1.75,
      odometerM: 1_750_000,
    });
  });

  it('converts gallons to litres', () => {
    expect(submit({ volumeL: '1' }, { regionCode: 'US' })).toMatchObject({ volumeL: 3.785411784 });
  });

  it.each(['', '0', '500.1', '-5', 'full'])('refuses the volume "%s"', (volumeL) => {
    expect(submit({ volumeL })).toBe('Enter more than 0, up to 500 L.');
  });

  it('accepts the limits: 500 L at no cost', () => {
    expect(submit({ volumeL: '500', cost: '0' })).toMatchObject({ volumeL: 500, cost: 0 });
  });

  it('refuses a negative cost', () => {
    expect(submit({ cost: '-1' })).toMatch('Enter a cost from 0');
  });
});
