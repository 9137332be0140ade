import {colors} from '@ustapad/core/theme/tokens';

import {BRAND_MARK} from '../../src/config/brandMark';

const TILE_SIZE = 64;

const markAt = (offset: number): string =>
  `<path transform="translate(${offset} ${offset})" fill="${colors.card}" fill-rule="evenodd" d="${BRAND_MARK.path}"/>`;

const svg = (size: number, content: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">${content}</svg>\n`;

function tile(cornerRadius: number): string {
  const ground = `<rect width="${TILE_SIZE}" height="${TILE_SIZE}" rx="${cornerRadius}" fill="${colors.brand.DEFAULT}"/>`;
  return svg(TILE_SIZE, ground + markAt((TILE_SIZE - BRAND_MARK.size) / 2));
}

/** For Apple and Google Play, which round the corners themselves. */
export const SQUARE_TILE = tile(0);
export const ROUNDED_TILE = tile(14);
export const MARK_ALONE = svg(BRAND_MARK.size, markAt(0));

/** The white mark, centred on a square canvas measured in the mark's units. */
export function androidVector(sizeInDp: number, canvas: number): string {
  const offset = (canvas - BRAND_MARK.size) / 2;
  return `<!-- Written by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeInDp}dp"
    android:height="${sizeInDp}dp"
    android:viewportWidth="${canvas}"
    android:viewportHeight="${canvas}">
    <group android:translateX="${offset}" android:translateY="${offset}">
        <path
            android:fillColor="${colors.card}"
            android:fillType="evenOdd"
            android:pathData="${BRAND_MARK.path}" />
    </group>
</vector>
`;
}
