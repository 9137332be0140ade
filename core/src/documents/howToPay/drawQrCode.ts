import {encode} from 'uqr';

export interface QrDrawing {
  /** The width in modules, with the blank margin that scanners need. */
  size: number;
  /** An SVG path that fills the dark modules. */
  path: string;
}

export function drawQrCode(content: string): QrDrawing {
  // EPC codes must have error correction M.
  const {data, size} = encode(content, {ecc: 'M', border: 4});
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return {size, path: squares.join('')};
}
