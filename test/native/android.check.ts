import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { XMLParser } from 'fast-xml-parser';
import { colorSchemes } from '@/constants/theme';
import { PROJECT_DIRECTORY, runExpo } from './expoCli';
import { runPrebuild } from './prebuild';

const MAPS_KEY = 'test-maps-key';
const MAPS_KEY_NAME = 'com.google.android.geo.API_KEY';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name, _path, _isLeaf, isAttribute) =>
    !isAttribute && ['intent-filter', 'data', 'color', 'style', 'item'].includes(name),
});

async function generateProject(mapsKey) {
  const readFile = await runPrebuild('android', mapsKey);
  const readResource = (relativePath) => readFile(`app/src/main/res/${relativePath}`);
  const { manifest } = parser.parse(readFile('app/src/main/AndroidManifest.xml'));
  return { manifest, application: manifest.application, readResource };
}

function findByName(elements, name) {
  return elements.find((element) => element.name === name);
}

async function getHasMapsKey(mapsKey) {
  const output = await runExpo(['config', '--type', 'public', '--json'], PROJECT_DIRECTORY, {
    GOOGLE_MAPS_ANDROID_API_KEY: mapsKey,
    EXPO_NO_DOTENV: '1',
  });
  return JSON.parse(output).extra.hasAndroidMapsKey;
}

describe('Android project without a Maps key', () => {
  let project;
  before(async () => {
    project = await generateProject('');
  });

  function getPermissions({ isBlocked }) {
    return project.manifest['uses-permission']
      .filter(({ node }) => (node === 'remove') === isBlocked)
      .map(({ name }) => name.replace('android.permission.', ''))
      .sort();
  }

  function getColor(valuesDirectory, name) {
    const { resources } = parser.parse(project.readResource(`${valuesDirectory}/colors.xml`));
    return findByName(resources.color, name)['#text'];
  }

  it('declares only the permissions that are used', () => {
    assert.deepEqual(getPermissions({ isBlocked: false }), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  it('blocks the permissions that libraries add', () => {
    assert.deepEqual(getPermissions({ isBlocked: true }), [
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'WRITE_SETTINGS',
    ]);
  });

  it('opts out of cloud backups', () => {
    assert.equal(project.application.allowBackup, 'false');
  });

  it('disables over-the-air updates', () => {
    const metadata = findByName(project.application['meta-data'], 'expo.modules.updates.ENABLED');
    assert.equal(metadata.value, 'false');
  });

  it('leaves the orientation free', () => {
    assert.equal(project.application.activity.screenOrientation, 'unspecified');
  });

  it('opens GPX files from content providers', () => {
    const { action, category, data } = project.application.activity['intent-filter'].find(
      (filter) => filter.data?.some(({ mimeType }) => mimeType === 'application/gpx+xml'),
    );
    assert.equal(action.name, 'android.intent.action.VIEW');
    assert.equal(category.name, 'android.intent.category.DEFAULT');
    assert.deepEqual(new Set(data.map(({ scheme }) => scheme)), new Set(['content']));
    assert.ok(data.some(({ mimeType }) => mimeType === 'application/octet-stream'));
  });

  it('has an adaptive icon with a monochrome layer', () => {
    const icon = parser.parse(project.readResource('mipmap-anydpi-v26/ic_launcher.xml'));
    assert.equal(icon['adaptive-icon'].foreground.drawable, '@mipmap/ic_launcher_foreground');
    assert.equal(icon['adaptive-icon'].monochrome.drawable, '@mipmap/ic_launcher_monochrome');
    assert.equal(getColor('values', 'iconBackground'), colorSchemes.dark.background);
  });

  it('has an icon for the ride notification', () => {
    const { resource } = findByName(
      project.application['meta-data'],
      'expo.modules.location.foreground_service_icon',
    );
    const fileName = resource.replace('@drawable/', '');
    assert.ok(project.readResource(`drawable-xxhdpi/${fileName}.png`).length > 0);
  });

  it('has a splash screen for each theme', () => {
    assert.equal(getColor('values', 'splashscreen_background'), colorSchemes.light.background);
    assert.equal(getColor('values-night', 'splashscreen_background'), colorSchemes.dark.background);
    assert.notDeepEqual(
      project.readResource('drawable-xxhdpi/splashscreen_logo.png'),
      project.readResource('drawable-night-xxhdpi/splashscreen_logo.png'),
    );
  });

  it('gives the date dialog the primary colour of each theme', () => {
    assert.equal(getColor('values', 'datePicker_colorAccent'), colorSchemes.light.primary);
    assert.equal(getColor('values-night', 'datePicker_colorAccent'), colorSchemes.dark.primary);
  });

  it('has no key in the manifest', () => {
    assert.equal(findByName(project.application['meta-data'], MAPS_KEY_NAME), undefined);
  });

  it('sets hasAndroidMapsKey to false, also for a blank key', async () => {
    assert.equal(await getHasMapsKey(' '), false);
  });
});

describe('Android project with a Maps key', () => {
  it('has the key in the manifest', async () => {
    const { application } = await generateProject(MAPS_KEY);
    assert.equal(findByName(application['meta-data'], MAPS_KEY_NAME).value, MAPS_KEY);
  });

  it('sets hasAndroidMapsKey to true', async () => {
    assert.equal(await getHasMapsKey(MAPS_KEY), true);
  });
});
