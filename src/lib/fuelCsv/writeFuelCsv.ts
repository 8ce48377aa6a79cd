import Papa from 'papaparse';
import { convertToUnit, LENGTH_UNITS, VOLUME_UNITS } from '@/lib/format/units';
import type { FillUp } from '@/lib/fuel/fillUp';
import type { UnitSettings } from '@/lib/settings';
import { WAYWISER_HEADERS as HEADERS } from './formats';
import { FORMULA_PATTERN } from './formulaEscape';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

const VOLUME_UNIT_NAMES = { litre: 'L', usGallon: 'US gal', ukGallon: 'UK gal' };

/** Returns a vehicle's log as CSV in the rider's units, with ISO dates and decimal points. */
export function writeFuelCsv(
  vehicleName: string,
  fillUps: readonly FillUp[],
  { units, volumeUnit }: Pick<UnitSettings, 'units' | 'volumeUnit'>,
): string {
  const distanceUnit = LENGTH_UNITS[units].distance;
  const headerCells = [
    HEADERS.vehicle[0],
    HEADERS.date[0],
    `${HEADERS.odometer[0]} (${distanceUnit.symbol})`,
    `${HEADERS.volume[0]} (${VOLUME_UNIT_NAMES[volumeUnit]})`,
    HEADERS.cost[0],
    HEADERS.fullTank[0],
    HEADERS.missed[0],
    HEADERS.note[0],
  ];
  const rows = fillUps.map((fillUp) => [
    vehicleName,
    fillUp.date,
    Number(convertToUnit(fillUp.odometerM, distanceUnit).toFixed(2)),
    Number(convertToUnit(fillUp.volumeL, VOLUME_UNITS[volumeUnit]).toFixed(4)),
    fillUp.cost,
    fillUp.fullTank ? 'yes' : 'no',
    fillUp.hasMissedPreviousEntry ? 'yes' : 'no',
    fillUp.note,
  ]);
  const table = Papa.unparse([headerCells, ...rows], { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
