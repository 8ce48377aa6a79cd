import { expect, type Locator, type Page } from '@playwright/test';
import type { DevControls } from '../dev/devControls';
import type { SampleDataKind } from '../dev/sampleData/insertSampleData';
import type { Simulation } from '../dev/simulation/simulatedGps';
import { type ColorSchemeName, colorSchemes } from '../src/constants/theme';
import { auditScreen } from './auditScreen';

declare const devControls: DevControls;

/** Screen sizes with the insets of their status bar, cut-out and home bar. */
const PORTRAIT_DEVICES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 360, height: 640, insets: { top: 24 } },
];
const WIDE_DEVICES = [
  { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  { width: 640, height: 360, insets: { top: 24 } },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
];
/** Longer than Paper's dialog and snackbar animations. */
const ANIMATION_TIMEOUT_MS = 400;
const LAYOUT_TIMEOUT_MS = 200;

/** Drives the exported dev entry as a rider would. */
export class PreviewApp {
  constructor(readonly page: Page) {}

  /** Opens `path`. The GPS delivers fixes only through `ride`, unless `timeScale` is set. */
  async open(path = '/', sampleData?: SampleDataKind) {
    await this.page.goto(sampleData ? '/settings' : path);
    await this.waitForStartup();
    if (sampleData)
      await this.page.evaluate((kind) => devControls.loadSampleData(kind), sampleData);
    await this.simulate({ timeScale: 0 });
    if (sampleData) await this.restart(path);
  }

  async restart(path = '/') {
    await this.page.goto(path);
    await this.waitForStartup();
  }

  private async waitForStartup() {
    await this.page.addStyleTag({ content: '[data-testid=devPanel] { display: none }' });
    await expect(
      this.page.getByRole('button').or(this.page.getByRole('tab')).first(),
    ).toBeVisible();
  }

  simulate(changes: Partial<Simulation>) {
    return this.page.evaluate((state) => devControls.gps.store.setState(state), changes);
  }

  /** Rides for `durationS` simulated seconds, delivered as one batch. */
  async ride(speedMps: number, durationS: number) {
    await this.page.waitForFunction(
      () => devControls.services.rideRecorder.store.getState().updateMode,
    );
    await this.simulate({ speedMps });
    await this.page.evaluate((seconds) => devControls.gps.advance(seconds), durationS);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Finds visible text; screens under the current one stay in the page. */
  getText(text: string | RegExp): Locator {
    const shownElements = this.page.locator(':not([aria-hidden=true] *)').filter({ visible: true });
    return this.page.getByText(text, { exact: true }).and(shownElements);
  }

  /** Presses the topmost button called `name`. */
  press(name: string | RegExp) {
    return this.getButton(name).last().click();
  }

  /** Holds a button until it has acted, which takes it off the screen. */
  async hold(name: string) {
    await this.getButton(name).hover();
    await this.page.mouse.down();
    await expect(this.getButton(name)).toBeHidden();
    await this.page.mouse.up();
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  fill(label: string, text: string) {
    return this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  /** Presses a button that opens the file picker, and picks `files` (name to content). */
  async pickFiles(buttonName: string | RegExp, files: Record<string, string | Buffer>) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.press(buttonName);
    await (
      await fileChooser
    ).setFiles(
      Object.entries(files).map(([name, content]) => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      })),
    );
  }

  /** react-native-web misses a change of theme during a resize, so this waits for the new one. */
  private async setColorScheme(colorScheme: ColorSchemeName) {
    const [red, green, blue] = Buffer.from(colorSchemes[colorScheme].background.slice(1), 'hex');
    await this.page.emulateMedia({ colorScheme });
    await expect(this.page.locator('body')).toHaveCSS(
      'background-color',
      `rgb(${red}, ${green}, ${blue})`,
    );
  }

  /**
   * Saves the current state in both themes and phone sizes, and audits each rendering. `isWide`
   * adds two landscape sizes and a tablet.
   */
  async capture(name: string, { isWide = false } = {}) {
    const session = await this.page.context().newCDPSession(this.page);
    await this.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    for (const colorScheme of ['light', 'dark'] as const) {
      await this.setColorScheme(colorScheme);
      for (const { insets, ...size } of [...PORTRAIT_DEVICES, ...(isWide ? WIDE_DEVICES : [])]) {
        await this.page.setViewportSize(size);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await this.page.waitForTimeout(LAYOUT_TIMEOUT_MS);
        const path = `screenshots/${name}.${size.width}.${colorScheme}.png`;
        await this.page.screenshot({ path });
        expect.soft(await this.page.evaluate(auditScreen), path).toEqual([]);
      }
    }
    await this.page.setViewportSize(PORTRAIT_DEVICES[0]);
  }
}
