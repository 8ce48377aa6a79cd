import { convertFromUnit, LENGTH_UNITS } from '@/lib/format/units';
import type { MaintenanceTask, VehicleType } from '@/lib/models';
import type { Settings } from '@/lib/settings';

export type TaskSuggestion = Pick<MaintenanceTask, 'name' | 'intervalM' | 'intervalMonths'>;

interface TaskTemplate {
  name: string;
  /** In kilometres and in miles, so that both are round numbers. */
  distance?: Record<Settings['units'], number>;
  months?: number;
}

/** Typical intervals, offered as starting values; the vehicle's handbook has the real ones. */
const TEMPLATES_BY_TYPE: Record<VehicleType, TaskTemplate[]> = {
  motorcycle: [
    { name: 'Chain lube', distance: { metric: 600, imperial: 400 } },
    { name: 'Oil change', distance: { metric: 6000, imperial: 4000 }, months: 12 },
    { name: 'Tyre check', months: 1 },
    { name: 'Brake fluid', months: 24 },
    { name: 'Valve check', distance: { metric: 24_000, imperial: 15_000 } },
  ],
  car: [
    { name: 'Oil change', distance: { metric: 15_000, imperial: 10_000 }, months: 12 },
    { name: 'Tyre rotation', distance: { metric: 10_000, imperial: 6000 } },
    { name: 'Inspection', months: 12 },
    { name: 'Brake fluid', months: 24 },
    { name: 'Air filter', distance: { metric: 30_000, imperial: 20_000 }, months: 24 },
  ],
  scooter: [
    { name: 'Oil change', distance: { metric: 3000, imperial: 2000 }, months: 12 },
    { name: 'Drive belt', distance: { metric: 20_000, imperial: 12_000 } },
    { name: 'Tyre check', months: 1 },
    { name: 'Brake fluid', months: 24 },
  ],
  bicycle: [
    { name: 'Chain lube', distance: { metric: 250, imperial: 150 } },
    { name: 'Brake pad check', distance: { metric: 1500, imperial: 1000 } },
    { name: 'New chain', distance: { metric: 3000, imperial: 2000 } },
    { name: 'Full service', months: 12 },
  ],
  other: [
    { name: 'Full service', months: 12 },
    { name: 'Tyre check', months: 1 },
  ],
};

/** Lists the tasks that suit a vehicle type, except those that `existingTasks` already name. */
export function listTaskSuggestions(
  type: VehicleType,
  units: Settings['units'],
  existingTasks: readonly Pick<MaintenanceTask, 'name'>[],
): TaskSuggestion[] {
  const existingNames = existingTasks.map(({ name }) => name.toLowerCase());
  return TEMPLATES_BY_TYPE[type]
    .filter(({ name }) => !existingNames.includes(name.toLowerCase()))
    .map(({ name, distance, months }) => ({
      name,
      intervalM: distance ? convertFromUnit(distance[units], LENGTH_UNITS[units].distance) : null,
      intervalMonths: months ?? null,
    }));
}
