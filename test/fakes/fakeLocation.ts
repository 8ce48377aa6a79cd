import type {
  FixHandler,
  LocationAccess,
  LocationAdapter,
  LocationUpdateMode,
} from '@/adapters/types';
import type { Fix } from '@/lib/models';

export interface FakeLocation extends LocationAdapter {
  access: LocationAccess;
  /** What `requestAccess` changes `access` to. */
  accessAfterRequest: LocationAccess;
  updateMode: LocationUpdateMode;
  openSettingsCount: number;
  /** Null while updates are stopped. */
  fixHandler: FixHandler | null;
  /** Delivers one batch if updates are running, and resolves once it is stored. */
  emitFixes(fixes: Fix[]): Promise<void>;
}

export function createFakeLocation(): FakeLocation {
  const location: FakeLocation = {
    access: 'granted',
    accessAfterRequest: 'granted',
    updateMode: 'background',
    openSettingsCount: 0,
    fixHandler: null,
    getAccess: async () => location.access,
    async requestAccess() {
      location.access = location.accessAfterRequest;
      return location.access;
    },
    async openSettings() {
      location.openSettingsCount++;
    },
    async startUpdates(handleFixes) {
      location.fixHandler = handleFixes;
      return location.updateMode;
    },
    async stopUpdates() {
      location.fixHandler = null;
    },
    emitFixes: async (fixes) => location.fixHandler?.(fixes),
  };
  return location;
}
