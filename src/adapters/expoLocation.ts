import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { colorSchemes } from '@/constants/theme';
import type { Fix } from '@/lib/models';
import type { FixHandler, LocationAccess, LocationAdapter } from './types';

const LOCATION_TASK_NAME = 'waywiser-ride-recording';

/** Android asks for notification permission from API level 33. */
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

/** Android's High preset means 2 s and 50 m, so the rate is given explicitly. */
const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...UPDATE_OPTIONS,
  activityType: Location.ActivityType.OtherNavigation,
  // iOS defaults to true, and would not resume after a long stop.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // In the background each delivery is an Android job, and jobs have quotas.
  deferredUpdatesInterval: 5000,
  foregroundService: {
    notificationTitle: 'Ride in progress',
    notificationBody: 'Waywiser keeps recording with the screen off.',
    notificationColor: colorSchemes.light.primary,
  },
};

/** iOS reports an unknown speed or heading as a negative number. */
function toKnownValue(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

/** Drops locations of unknown accuracy, which Android reports as 0 and iOS as negative. */
function toFixes(locations: Location.LocationObject[]): Fix[] {
  return locations
    .map(({ coords, timestamp }) => ({
      lat: coords.latitude,
      lon: coords.longitude,
      timestampMs: Math.round(timestamp),
      accuracyM: coords.accuracy ?? 0,
      speedMps: toKnownValue(coords.speed),
      headingDeg: toKnownValue(coords.heading),
      altitudeM: coords.altitude,
    }))
    .filter((fix) => fix.accuracyM > 0);
}

async function toAccess(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  if (!permission.granted) return permission.status === 'undetermined' ? 'undetermined' : 'denied';
  const isPrecise = permission.android?.accuracy === 'fine' || permission.ios?.accuracy === 'full';
  return isPrecise ? 'granted' : 'approximate';
}

/** Must run when the bundle loads: an event for an undefined task unregisters the task. */
export function defineLocationTask(handleFixes: FixHandler): void {
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
    LOCATION_TASK_NAME,
    // iOS delivers a location failure as an event without locations.
    ({ data }) => handleFixes(toFixes(data?.locations ?? [])),
  );
}

export function createExpoLocation(): LocationAdapter {
  let foregroundWatch: Location.LocationSubscription | null = null;

  function stopForegroundWatch(): void {
    foregroundWatch?.remove();
    foregroundWatch = null;
  }

  return {
    getAccess: async () => toAccess(await Location.getForegroundPermissionsAsync()),

    async requestAccess() {
      const permission = await Location.requestForegroundPermissionsAsync();
      if (Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL) {
        // A refusal only hides the notification; the service still runs.
        await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
      }
      return toAccess(permission);
    },

    openSettings: (access) =>
      access === 'servicesOff' && Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),

    async startUpdates(handleFixes) {
      stopForegroundWatch();
      try {
        await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, TASK_OPTIONS);
        return 'background';
      } catch {
        foregroundWatch = await Location.watchPositionAsync(
          { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: false },
          (location) => handleFixes(toFixes([location])),
        );
        return 'foregroundOnly';
      }
    },

    async stopUpdates() {
      stopForegroundWatch();
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },
  };
}
