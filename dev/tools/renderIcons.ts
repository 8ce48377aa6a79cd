import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { colorSchemes } from '@/constants/theme';

interface IconVariant {
  fileName: string;
  sizePx: number;
  /** The side of the mark's box as a fraction of the image's side. */
  markScale: number;
  color: string;
  /** Transparent when absent. */
  background?: string;
}

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');

/** Android tints these images, and reads only their alpha channel. */
const MASK_COLOR = '#FFFFFF';

/** The mark's diameter is 1.1 boxes; launchers keep only the central 66 of 108 dp for certain. */
const ADAPTIVE_SCALE = 0.53;

/** Android crops a splash image to a circle. */
const SPLASH_SCALE = 0.9;

const { dark, light } = colorSchemes;

const VARIANTS: IconVariant[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    markScale: 0.84,
    color: dark.primary,
    background: dark.background,
  },
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: ADAPTIVE_SCALE, color: dark.primary },
  { fileName: 'monochrome-icon.png', sizePx: 1024, markScale: ADAPTIVE_SCALE, color: MASK_COLOR },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 1.1, color: MASK_COLOR },
  { fileName: 'splash-dark.png', sizePx: 1024, markScale: SPLASH_SCALE, color: dark.primary },
  { fileName: 'splash-light.png', sizePx: 1024, markScale: SPLASH_SCALE, color: light.primary },
];

function renderIcon(markSvg: string, variant: IconVariant): Buffer {
  const { sizePx, markScale, color, background } = variant;
  const offset = 50 * (1 - markScale);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" color="${color}">
    <g transform="translate(${offset} ${offset}) scale(${markScale})">${markSvg}</g>
  </svg>`;
  return new Resvg(svg, { background, fitTo: { mode: 'width', value: sizePx } }).render().asPng();
}

const markSvg = readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
for (const variant of VARIANTS) {
  writeFileSync(path.join(ASSET_DIRECTORY, variant.fileName), renderIcon(markSvg, variant));
}
