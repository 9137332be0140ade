import {colors, fontSize, minHeight, radius, spacing} from './tokens';

function inPixels(sizes: Record<string, number>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(sizes).map(([name, size]) => [name, `${size}px`]),
  );
}

/** The tokens as classes: `bg-brand`, `px-page`, `rounded-card`, `text-title`. */
export const tailwindTheme = {
  colors,
  spacing: inPixels(spacing),
  borderRadius: inPixels(radius),
  minHeight: inPixels(minHeight),
  fontSize: inPixels(fontSize),
};
