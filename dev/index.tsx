import '@expo/metro-runtime';
import '@/adapters/installTextDecoder';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createAsyncSettingsStorage } from '@/adapters/asyncSettingsStorage';
import { expoFiles } from '@/adapters/expoFiles';
import { expoHaptics } from '@/adapters/expoHaptics';
import { expoKeepAwake } from '@/adapters/expoKeepAwake';
import { getExpoLocale } from '@/adapters/expoLocale';
import { expoSpeech } from '@/adapters/expoSpeech';
import { openExpoSqlDriver } from '@/adapters/expoSqlDriver';
import { NativeDatePicker } from '@/adapters/NativeDatePicker';
import { AppRoot } from '@/AppRoot';
import { SvgMapView } from '@/components/map/SvgMapView';
import { createServices } from '@/services/createServices';
import { createDevControls } from './devControls';
import { DevFrame } from './DevFrame';
import { followOpenRoute } from './simulation/followOpenRoute';
import { createSimulatedGps } from './simulation/simulatedGps';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { createBrowserFiles } from './standIns/browserFiles';
import { getBrowserLocale } from './standIns/browserLocale';
import { overlayBrightness } from './standIns/overlayBrightness';

const isBrowser = Platform.OS === 'web';
const gps = createSimulatedGps();

const services = createServices({
  location: gps.location,
  openSqlDriver: () => openExpoSqlDriver('waywiser-dev.db'),
  settingsStorage: createAsyncSettingsStorage('waywiser-dev.settings'),
  files: isBrowser ? createBrowserFiles() : expoFiles,
  brightness: overlayBrightness,
  keepAwake: expoKeepAwake,
  speech: expoSpeech,
  haptics: expoHaptics,
  getLocale: isBrowser ? getBrowserLocale : getExpoLocale,
  getNowMs: gps.getNowMs,
  createId: randomUUID,
});
const viewAdapters = {
  MapRenderer: SvgMapView,
  DatePicker: isBrowser ? BrowserDatePicker : NativeDatePicker,
};

followOpenRoute(services, gps);

const devControls = createDevControls(services, gps);
// Playwright drives the same controls as the panel.
Object.assign(globalThis, { devControls });

registerRootComponent(() => (
  <DevFrame controls={devControls}>
    <AppRoot services={services} viewAdapters={viewAdapters} />
  </DevFrame>
));
