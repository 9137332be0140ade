import {writeFile} from 'node:fs/promises';

import sharp from 'sharp';

import {androidVector, MARK_ALONE, ROUNDED_TILE, SQUARE_TILE} from './drawings';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Ustapad/Images.xcassets';
const LAUNCHER_PIXELS = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const LAUNCH_MARK_POINTS = 144;

async function writePng(
  path: string,
  svg: string,
  pixels: number,
): Promise<void> {
  const image = sharp(Buffer.from(svg)).resize(pixels);
  // The App Store refuses an icon that has an alpha channel.
  await (svg === SQUARE_TILE ? image.removeAlpha() : image).toFile(path);
}

for (const [density, pixels] of Object.entries(LAUNCHER_PIXELS)) {
  await writePng(
    `${ANDROID}/mipmap-${density}/ic_launcher.png`,
    ROUNDED_TILE,
    pixels,
  );
}
await writeFile(
  `${ANDROID}/drawable/ic_launcher_foreground.xml`,
  androidVector(108, 100),
);
await writeFile(
  `${ANDROID}/drawable/ic_notification.xml`,
  androidVector(24, 44),
);
await writePng('android/play-store-icon.png', SQUARE_TILE, 512);

await writePng(`${IOS}/AppIcon.appiconset/AppIcon.png`, SQUARE_TILE, 1024);
for (const scale of [2, 3]) {
  await writePng(
    `${IOS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    MARK_ALONE,
    LAUNCH_MARK_POINTS * scale,
  );
}

await writeFile('web/public/favicon.svg', ROUNDED_TILE);
await writePng('web/public/apple-touch-icon.png', SQUARE_TILE, 180);
