const PAD =
  'M13 8v3a3 3 0 0 0 6 0V8h2v3a3 3 0 0 0 6 0V8h2v3a3 3 0 0 0 6 0V8a5 5 0 0 1 5 5v26a5 5 0 0 1-5 5H13a5 5 0 0 1-5-5V13a5 5 0 0 1 5-5z';
const RINGS = [14.5, 22.5, 30.5]
  .map(x => `M${x} 5.5a1.5 1.5 0 0 1 3 0V11a1.5 1.5 0 0 1-3 0z`)
  .join('');
const PIPE_BEND =
  'M14.5 19.5h7v3h-1V30a3.5 3.5 0 0 0 7 0v-7.5h-1v-3h7v3h-1V30a8.5 8.5 0 0 1-17 0v-7.5h-1z';

/**
 * The logo as an SVG path: a notepad with a U-shaped pipe on it. Draw it with
 * `fill-rule: evenodd`.
 */
export const BRAND_MARK = {size: 48, path: PAD + RINGS + PIPE_BEND} as const;
