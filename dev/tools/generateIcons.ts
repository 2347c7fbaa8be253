/** Derives the app's icons from assets/mark.svg. Run with `npx tsx dev/tools/generateIcons.ts`. */
import path from 'node:path';

import sharp from 'sharp';

interface Icon {
  fileName: string;
  /** Width and height in pixels. */
  size: number;
  /** The mark's diameter as a fraction of `size`. */
  markScale: number;
  isOpaque: boolean;
}

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');
const BRAND_COLOR = '#2563EB';

const ICONS: Icon[] = [
  // The App Store rejects an icon that has an alpha channel.
  { fileName: 'icon.png', size: 1024, markScale: 0.72, isOpaque: true },
  // Android launchers may mask everything outside the central 61%.
  { fileName: 'adaptive-icon.png', size: 1024, markScale: 0.5, isOpaque: false },
  { fileName: 'splash-icon.png', size: 1024, markScale: 1, isOpaque: false },
  { fileName: 'notification-icon.png', size: 96, markScale: 0.92, isOpaque: false },
  { fileName: 'favicon.png', size: 48, markScale: 0.84, isOpaque: true },
];

async function writeIcon({ fileName, size, markScale, isOpaque }: Icon): Promise<void> {
  const margin = Math.round((size * (1 - markScale)) / 2);
  const image = sharp(path.join(ASSET_DIRECTORY, 'mark.svg'))
    .resize(size - 2 * margin)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: isOpaque ? BRAND_COLOR : 'transparent',
    });
  if (isOpaque) image.flatten({ background: BRAND_COLOR });
  await image.png({ compressionLevel: 9 }).toFile(path.join(ASSET_DIRECTORY, fileName));
}

Promise.all(ICONS.map(writeIcon)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
