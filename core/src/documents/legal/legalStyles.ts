import {
  colors,
  darkColors,
  fontSize,
  radius,
  spacing,
  type Palette,
} from '../../theme/tokens';

function colorRules(palette: Palette): string {
  return `
body { background: ${palette.page}; color: ${palette.ink}; }
section { background: ${palette.card}; border: 1px solid ${palette.border}; }
a { color: ${palette.brand.DEFAULT}; }
::marker { color: ${palette.muted}; }`;
}

export const LEGAL_CSS = `
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 720px; margin: 0 auto; padding: 8px ${spacing.card}px;
  font: ${fontSize.body}px/1.5 -apple-system, Roboto, "Segoe UI", Arial, sans-serif;
  overflow-wrap: anywhere;
}
header, footer { display: flex; align-items: center; justify-content: space-between; }
header a, footer a { padding: ${spacing.gap}px 0; }
h1 { margin: 8px 0; font-size: ${fontSize.title}px; line-height: 1.2; }
h2 { font-size: ${fontSize.section}px; }
section { margin-top: ${spacing.card}px; padding: ${spacing.card}px; border-radius: ${radius.card}px; }
ul { padding-left: ${spacing.page}px; }
li { margin-top: 8px; }
${colorRules(colors)}
@media screen and (prefers-color-scheme: dark) {
  :root { color-scheme: dark; }
  ${colorRules(darkColors)}
}
`;
