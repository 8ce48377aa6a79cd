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

/** Android reports an unknown altitude as 0, and iOS with a negative `altitudeAccuracy`. */
function getKnownAltitudeM(coords: Location.LocationObjectCoords): number | null {
  const isUnknown = coords.altitude === 0 || (coords.altitudeAccuracy ?? 0) < 0;
  return isUnknown ? null : coords.altitude;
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
      altitudeM: getKnownAltitudeM(coords),
    }))
    .filter((fix) => fix.accuracyM > 0);
}

async function toAccess(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  // Android reports `denied` after "Only this time" and a first refusal, yet shows its dialog again.
  if (!permission.granted) return permission.canAskAgain ? 'undetermined' : 'denied';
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

async function openAndroidSettings(access: LocationAccess): Promise<void> {
  if (access === 'servicesOff') {
    return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  }
  if (access === 'denied') {
    // Only a request reveals that the rider has since chosen "Ask every time" in the settings.
    const { canAskAgain } = await Location.requestForegroundPermissionsAsync();
    if (canAskAgain) return;
  }
  return Linking.openSettings();
}

/** Resolves to whether the task is running. */
async function startLocationTask(): Promise<boolean> {
  try {
    // A running task keeps its deferred locations; stopping it first would discard them.
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, TASK_OPTIONS);
    return true;
  } catch {
    // A refused restart leaves the task as it was.
    return Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME);
  }
}

export function createExpoLocation(): LocationAdapter {
  let foregroundWatch: Location.LocationSubscription | null = null;
  let hasRequestedNotifications = false;

  function stopForegroundWatch(): void {
    foregroundWatch?.remove();
    foregroundWatch = null;
  }

  /** A request pauses the Activity, whose return restarts updates, so a repeat would never end. */
  function requestNotificationsOnce(): void {
    if (Platform.OS !== 'android' || Platform.Version < NOTIFICATION_PERMISSION_API_LEVEL) return;
    if (hasRequestedNotifications) return;
    hasRequestedNotifications = true;
    // Recording does not wait for the answer, and a refusal only hides the notification.
    PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS).catch(
      () => undefined,
    );
  }

  return {
    getAccess: async () => toAccess(await Location.getForegroundPermissionsAsync()),

    requestAccess: async () => toAccess(await Location.requestForegroundPermissionsAsync()),

    openSettings: (access) =>
      Platform.OS === 'android' ? openAndroidSettings(access) : Linking.openSettings(),

    async startUpdates(handleFixes) {
      stopForegroundWatch();
      if (await startLocationTask()) {
        requestNotificationsOnce();
        return 'background';
      }
      foregroundWatch = await Location.watchPositionAsync(
        { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: false },
        (location) => handleFixes(toFixes([location])),
      );
      return 'foregroundOnly';
    },

    async stopUpdates() {
      stopForegroundWatch();
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },
  };
}
