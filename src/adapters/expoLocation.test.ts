import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { createExpoLocation, defineLocationTask } from './expoLocation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  ActivityType: jest.requireActual('expo-location').ActivityType,
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const ANDROID_FINE = { granted: true, android: { accuracy: 'fine' } };
const BLOCKED = { granted: false, status: 'denied', canAskAgain: false };
const COORDS = {
  latitude: 53.3,
  longitude: -6.2,
  accuracy: 4,
  speed: 12,
  heading: 90,
  altitude: 80,
  altitudeAccuracy: 3,
};

const handleFixes = jest.fn();
const watch = { remove: jest.fn() };

function simulateAndroid(apiLevel = 36) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function runTask(data) {
  defineLocationTask(handleFixes);
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  return executeTask({ data });
}

async function convertLocation(coords) {
  await runTask({ locations: [{ timestamp: 1000.6, coords: { ...COORDS, ...coords } }] });
  return handleFixes.mock.lastCall[0][0];
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
  Location.watchPositionAsync.mockResolvedValue(watch);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
});

describe('location task', () => {
  it('converts a location to a fix with a whole timestamp', async () => {
    expect(await convertLocation({})).toEqual({
      lat: 53.3,
      lon: -6.2,
      timestampMs: 1001,
      accuracyM: 4,
      speedMps: 12,
      headingDeg: 90,
      altitudeM: 80,
    });
  });

  it.each([
    [{ speed: -1 }, { speedMps: null }],
    [{ speed: 0 }, { speedMps: 0 }],
    [{ heading: -1 }, { headingDeg: null }],
    [{ altitude: 0, altitudeAccuracy: 0 }, { altitudeM: null }],
    [{ altitudeAccuracy: -1 }, { altitudeM: null }],
    [{ altitude: -30, altitudeAccuracy: null }, { altitudeM: -30 }],
  ])('converts %j to %j', async (coords, expected) => {
    expect(await convertLocation(coords)).toMatchObject(expected);
  });

  it.each([0, -1, null])('drops a location with accuracy %p', async (accuracy) => {
    expect(await convertLocation({ accuracy })).toBeUndefined();
  });

  it('passes on every location of a batch', async () => {
    await runTask({ locations: [1, 2, 3].map((timestamp) => ({ timestamp, coords: COORDS })) });
    expect(handleFixes.mock.lastCall[0].map((fix) => fix.timestampMs)).toEqual([1, 2, 3]);
  });

  it('treats a failure event as an empty delivery', async () => {
    await runTask(null);
    expect(handleFixes).toHaveBeenCalledWith([]);
  });

  it('returns the promise of the write, so that the job outlives it', () => {
    const write = Promise.resolve();
    handleFixes.mockReturnValue(write);
    expect(runTask({ locations: [] })).toBe(write);
  });
});

describe('access', () => {
  it.each([
    ['granted', ANDROID_FINE],
    ['granted', { granted: true, ios: { accuracy: 'full' } }],
    ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
    ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
    ['undetermined', { granted: false, status: 'undetermined', canAskAgain: true }],
    ['undetermined', { granted: false, status: 'denied', canAskAgain: true }],
    ['denied', BLOCKED],
  ])('is %s for %j', async (expected, permission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    expect(await createExpoLocation().getAccess()).toBe(expected);
  });

  it('is servicesOff despite a permission', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(ANDROID_FINE);
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await createExpoLocation().getAccess()).toBe('servicesOff');
  });

  it('reports the answer to a request', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(BLOCKED);
    expect(await createExpoLocation().requestAccess()).toBe('denied');
  });
});

describe('openSettings', () => {
  it('opens the app settings on iOS', async () => {
    await createExpoLocation().openSettings('servicesOff');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('opens the location settings on Android when services are off', async () => {
    simulateAndroid();
    await createExpoLocation().openSettings('servicesOff');
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });

  it('opens the app settings on Android when the permission is still blocked', async () => {
    simulateAndroid();
    Location.requestForegroundPermissionsAsync.mockResolvedValue(BLOCKED);
    await createExpoLocation().openSettings('denied');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('stays in the app when Android shows its dialog again', async () => {
    simulateAndroid();
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ canAskAgain: true });
    await createExpoLocation().openSettings('denied');
    expect(Linking.openSettings).not.toHaveBeenCalled();
  });
});

describe('updates', () => {
  it('starts the defined task at 1 Hz with a foreground service and no pauses', async () => {
    defineLocationTask(handleFixes);
    const [taskName] = TaskManager.defineTask.mock.lastCall;

    expect(await createExpoLocation().startUpdates(handleFixes)).toBe('background');
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      taskName,
      expect.objectContaining({
        accuracy: Location.Accuracy.BestForNavigation,
        timeInterval: 1000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: expect.objectContaining({ notificationTitle: 'Ride in progress' }),
      }),
    );
  });

  it('restarts a running task without unregistering it', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    await createExpoLocation().startUpdates(handleFixes);
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalled();
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it('stays in background mode when only the restart is refused', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    Location.startLocationUpdatesAsync.mockRejectedValue(new Error('not in the foreground'));
    expect(await createExpoLocation().startUpdates(handleFixes)).toBe('background');
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with a started task = %p, stops it %i times', async (hasStarted, expectedCount) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);
    await createExpoLocation().stopUpdates();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('updates when the task is refused', () => {
  beforeEach(() => Location.startLocationUpdatesAsync.mockRejectedValue(new Error('refused')));

  it('delivers fixes from a foreground watch', async () => {
    expect(await createExpoLocation().startUpdates(handleFixes)).toBe('foregroundOnly');
    const [options, handleLocation] = Location.watchPositionAsync.mock.lastCall;
    handleLocation({ timestamp: 5, coords: COORDS });

    expect(options).toMatchObject({ timeInterval: 1000, mayShowUserSettingsDialog: false });
    expect(handleFixes).toHaveBeenCalledWith([expect.objectContaining({ timestampMs: 5 })]);
  });

  it.each(['startUpdates', 'stopUpdates'])('removes the watch on %s', async (method) => {
    const location = createExpoLocation();
    await location.startUpdates(handleFixes);
    await location[method](handleFixes);
    expect(watch.remove).toHaveBeenCalledTimes(1);
  });

  it('rejects when the watch is refused too', async () => {
    Location.watchPositionAsync.mockRejectedValue(new Error('unauthorized'));
    await expect(createExpoLocation().startUpdates(handleFixes)).rejects.toThrow('unauthorized');
  });
});

describe('notification permission', () => {
  it('is requested with the first start only', async () => {
    simulateAndroid(33);
    const location = createExpoLocation();
    await location.startUpdates(handleFixes);
    await location.startUpdates(handleFixes);
    expect(PermissionsAndroid.request.mock.calls).toEqual([
      ['android.permission.POST_NOTIFICATIONS'],
    ]);
  });

  it('does not delay the start while its dialog is open', async () => {
    simulateAndroid();
    PermissionsAndroid.request.mockReturnValue(new Promise(() => undefined));
    expect(await createExpoLocation().startUpdates(handleFixes)).toBe('background');
  });

  it('is not requested before Android 13', async () => {
    simulateAndroid(32);
    await createExpoLocation().startUpdates(handleFixes);
    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });
});
