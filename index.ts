import '@/adapters/installTextDecoder';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { createAsyncSettingsStorage } from '@/adapters/asyncSettingsStorage';
import { createExpoBrightness } from '@/adapters/expoBrightness';
import { expoFiles } from '@/adapters/expoFiles';
import { expoHaptics } from '@/adapters/expoHaptics';
import { expoKeepAwake } from '@/adapters/expoKeepAwake';
import { getExpoLocale } from '@/adapters/expoLocale';
import { createExpoLocation, defineLocationTask } from '@/adapters/expoLocation';
import { expoSpeech } from '@/adapters/expoSpeech';
import { openExpoSqlDriver } from '@/adapters/expoSqlDriver';
import { PhoneMapRenderer } from '@/adapters/map/PhoneMapRenderer';
import { NativeDatePicker } from '@/adapters/NativeDatePicker';
import { syncSystemAppearance } from '@/adapters/systemAppearance';
import { AppRoot } from '@/AppRoot';
import { createServices } from '@/services/createServices';

const services = createServices({
  location: createExpoLocation(),
  openSqlDriver: () => openExpoSqlDriver('waywiser.db'),
  settingsStorage: createAsyncSettingsStorage('waywiser.settings'),
  files: expoFiles,
  brightness: createExpoBrightness(),
  keepAwake: expoKeepAwake,
  speech: expoSpeech,
  haptics: expoHaptics,
  getLocale: getExpoLocale,
  getNowMs: Date.now,
  createId: randomUUID,
});
const viewAdapters = { MapRenderer: PhoneMapRenderer, DatePicker: NativeDatePicker };

syncSystemAppearance(services.settings.store);
defineLocationTask(services.rideRecorder.handleFixes);
registerRootComponent(() => createElement(AppRoot, { services, viewAdapters }));
