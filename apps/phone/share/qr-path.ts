import { encode } from 'uqr';

/** The white margin that the QR standard requires, in modules. */
const QUIET_ZONE_MODULE_COUNT = 4;

/** A QR code as one SVG path, in a square view box with one unit per module. */
interface QrPath {
  moduleCount: number;
  pathData: string;
}

/** The screen, the saved image and the printed sign all draw this path. */
export function createQrPath(text: string): QrPath {
  // Level Q still scans when a quarter of the code is scratched or hidden by glare.
  const { size, data } = encode(text, { ecc: 'Q', border: QUIET_ZONE_MODULE_COUNT });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { moduleCount: size, pathData: squares.join('') };
}
