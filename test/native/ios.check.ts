import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import plist from '@expo/plist';
import { PROJECT_DIRECTORY } from './expoCli';
import { runPrebuild } from './prebuild';

function readLibrarySource(relativePath) {
  return readFileSync(path.join(PROJECT_DIRECTORY, 'node_modules', relativePath), 'utf8');
}

describe('iOS project', () => {
  let readText;
  let infoPlist;
  before(async () => {
    const readFile = await runPrebuild('ios');
    readText = (relativePath) => readFile(relativePath).toString();
    infoPlist = plist.parse(readText('Waywiser/Info.plist'));
  });

  it('has only the location background mode', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes, ['location']);
  });

  it('has purpose strings only for location in use and the development launcher', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(keys.sort(), [
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it('strips the local network purpose string from release builds', () => {
    assert.match(
      readText('Waywiser.xcodeproj/project.pbxproj'),
      /Strip Local Network Keys for Release/,
    );
  });

  it('explains what location is used for', () => {
    assert.match(infoPlist.NSLocationWhenInUseUsageDescription, /measure and draw your ride/);
  });

  it('has no entitlements, so neither iCloud nor complete data protection', () => {
    assert.deepEqual(Object.keys(plist.parse(readText('Waywiser/Waywiser.entitlements'))), []);
  });

  it('declares no tracking and no data collection', () => {
    const manifest = plist.parse(readText('Waywiser/PrivacyInfo.xcprivacy'));
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  });

  it('gives a reason for each required-reason API', () => {
    const manifest = plist.parse(readText('Waywiser/PrivacyInfo.xcprivacy'));
    const reasons = manifest.NSPrivacyAccessedAPITypes.map((api) => [
      api.NSPrivacyAccessedAPIType.replace('NSPrivacyAccessedAPICategory', ''),
      api.NSPrivacyAccessedAPITypeReasons,
    ]);
    assert.deepEqual(Object.fromEntries(reasons), {
      UserDefaults: ['CA92.1'],
      FileTimestamp: ['C617.1'],
      SystemBootTime: ['35F9.1'],
      DiskSpace: ['E174.1'],
    });
  });

  it('excludes Documents/SQLite from backups before React Native starts', () => {
    assert.match(
      readText('Waywiser/AppDelegate.swift'),
      /didFinishLaunching.*documentsDirectory.*"SQLite".*isExcludedFromBackup = true.*startReactNative/s,
    );
  });

  it('excludes the directory that the installed expo-sqlite uses', () => {
    assert.match(
      readLibrarySource('expo-sqlite/ios/SQLiteModule.swift'),
      /documentDirectory\?\.appendingPathComponent\("SQLite"\)/,
    );
  });

  it('excludes the settings from backups with the key that async-storage reads', () => {
    assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, true);
    assert.match(
      readLibrarySource('@react-native-async-storage/async-storage/ios/RNCAsyncStorage.mm'),
      /objectForInfoDictionaryKey:@"RCTAsyncStorageExcludeFromBackup"/,
    );
  });

  it('opens GPX files as copies', () => {
    const [gpxType] = infoPlist.UTImportedTypeDeclarations;
    assert.deepEqual(gpxType.UTTypeTagSpecification['public.filename-extension'], ['gpx']);
    assert.deepEqual(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes, [
      gpxType.UTTypeIdentifier,
    ]);
    assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false);
  });

  it('leaves the orientation free', () => {
    assert.equal(infoPlist.UISupportedInterfaceOrientations.length, 4);
  });

  it('follows the system theme', () => {
    assert.equal(infoPlist.UIUserInterfaceStyle, 'Automatic');
  });

  it('has an app icon', () => {
    const { images } = JSON.parse(
      readText('Waywiser/Images.xcassets/AppIcon.appiconset/Contents.json'),
    );
    assert.match(images[0].filename, /1024x1024/);
  });

  it('has a splash image for each theme', () => {
    const { images } = JSON.parse(
      readText('Waywiser/Images.xcassets/SplashScreenLogo.imageset/Contents.json'),
    );
    const themes = images.map(({ appearances }) => appearances?.[0].value ?? 'light');
    assert.deepEqual(new Set(themes), new Set(['light', 'dark']));
  });
});
