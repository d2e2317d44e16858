import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { LAUNCH_BACKGROUND_COLOR } from '../../config/colors';

interface IconVariant {
  fileName: string;
  sizeInPixels: number;
  /** The mark's width as a percentage of the image's width. */
  markPercentage: number;
  backgroundColor?: string;
  /** Android tints these icons and reads only their alpha channel. */
  isMonochrome?: boolean;
}

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');

const ICON_VARIANTS: IconVariant[] = [
  {
    fileName: 'icon.png',
    sizeInPixels: 1024,
    markPercentage: 62,
    backgroundColor: LAUNCH_BACKGROUND_COLOR,
  },
  // The safe zone of an adaptive icon is a circle of 61 % of the width.
  { fileName: 'adaptive-icon-foreground.png', sizeInPixels: 1024, markPercentage: 38 },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sizeInPixels: 1024,
    markPercentage: 38,
    isMonochrome: true,
  },
  { fileName: 'notification-icon.png', sizeInPixels: 96, markPercentage: 83, isMonochrome: true },
  { fileName: 'splash-icon.png', sizeInPixels: 1024, markPercentage: 100 },
];

function renderIcon(markSvg: string, variant: IconVariant): Buffer {
  const { sizeInPixels, markPercentage, backgroundColor, isMonochrome } = variant;
  const mark = isMonochrome ? markSvg.replace(/fill="[^"]+"/g, 'fill="#FFFFFF"') : markSvg;
  const margin = (100 - markPercentage) / 2;
  const iconSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <g transform="translate(${margin} ${margin}) scale(${markPercentage / 100})">${mark}</g>
  </svg>`;
  const renderer = new Resvg(iconSvg, {
    background: backgroundColor,
    fitTo: { mode: 'width', value: sizeInPixels },
  });
  return renderer.render().asPng();
}

const markSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
for (const variant of ICON_VARIANTS) {
  writeFileSync(path.join(ASSETS_DIRECTORY, variant.fileName), renderIcon(markSvg, variant));
}
console.log(`Wrote ${ICON_VARIANTS.length} images to assets.`);
