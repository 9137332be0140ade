import {
  colors,
  darkColors,
  fontSize,
  minHeight,
  radius,
  spacing,
  type Palette,
} from './tokens';

function inPixels(sizes: Record<string, number>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(sizes).map(([name, size]) => [name, `${size}px`]),
  );
}

/** Each colour under the name that its classes have: `brand`, `brand-tint`. */
function byClassName(palette: Palette): [name: string, hex: string][] {
  return Object.entries(palette).flatMap(([name, color]) => {
    const shades = typeof color === 'string' ? {DEFAULT: color} : color;
    return Object.entries(shades).map(([shade, hex]): [string, string] => [
      shade === 'DEFAULT' ? name : `${name}-${shade}`,
      hex,
    ]);
  });
}

/** `#1D4ED8` is `29 78 216`, to which a class can add an opacity. */
function channelsOf(hex: string): string {
  return [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16)).join(' ');
}

function asVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    byClassName(palette).map(([name, hex]) => [
      `--color-${name}`,
      channelsOf(hex),
    ]),
  );
}

/** The base styles that the colour classes read. What is printed stays light. */
export const colorVariables = {
  ':root': asVariables(colors),
  '@media screen and (prefers-color-scheme: dark)': {
    ':root': asVariables(darkColors),
  },
};

/** A class's colour as a CSS value, such as `cssColor('brand-tint')`. */
export function cssColor(name: string): string {
  return `rgb(var(--color-${name}))`;
}

/** The tokens as classes: `bg-brand`, `px-page`, `rounded-card`, `text-title`. */
export const tailwindTheme = {
  colors: Object.fromEntries(
    byClassName(colors).map(([name]) => [
      name,
      `rgb(var(--color-${name}) / <alpha-value>)`,
    ]),
  ),
  spacing: inPixels(spacing),
  borderRadius: inPixels(radius),
  minHeight: inPixels(minHeight),
  fontSize: inPixels(fontSize),
};
