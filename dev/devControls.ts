import { getDefaultSettings } from '@/lib/settings';
import type { Services } from '@/services/createServices';
import { insertSampleData, type SampleDataKind } from './sampleData/insertSampleData';
import type { SimulatedGps } from './simulation/simulatedGps';

/** The app shows changes to its data after a reload. */
export interface DevControls {
  gps: SimulatedGps;
  services: Services;
  /** Replaces all data and settings. */
  loadSampleData(kind: SampleDataKind): Promise<void>;
  reset(): Promise<void>;
}

export function createDevControls(services: Services, gps: SimulatedGps): DevControls {
  async function reset(): Promise<void> {
    await services.rideRecorder.stop();
    await services.rideRecorder.discard();
    await services.database.write((sql) => sql.execute('DELETE FROM vehicles; DELETE FROM routes'));
    await services.settings.update(getDefaultSettings(services.adapters.getLocale().regionCode));
    gps.store.setState(gps.store.getInitialState());
  }

  return {
    gps,
    services,
    reset,
    async loadSampleData(kind) {
      await reset();
      await services.database.write((sql) => insertSampleData(sql, kind, gps.getNowMs()));
    },
  };
}
