/** Draws the images in apps/phone/assets. Run it with `npx tsx dev/draw-icons.ts`. */
import { writeFile } from 'node:fs/promises';
import { Resvg } from '@resvg/resvg-js';

/** The accent button color of LOOK.md, and a lighter shade for the top of the gradient. */
const ACCENT = '#1B62E8';
const ACCENT_HIGHLIGHT = '#3F83FA';
/** Lucide's `phone` icon (ISC license), on its 24-unit grid. */
const HANDSET_PATH =
  'M13.832 16.568a1 1 0 0 0 1.213-.303l.355-.465A2 2 0 0 1 17 15h3a2 2 0 0 1 2 2v3a2 2 0 0 1-2 2A18 18 0 0 1 2 4a2 2 0 0 1 2-2h3a2 2 0 0 1 2 2v3a2 2 0 0 1-.8 1.6l-.468.351a1 1 0 0 0-.292 1.233 14 14 0 0 0 6.392 6.384';

/** A handset inside a countdown ring. `diameter` is the ring's share of the image's width. */
function drawMark(diameter: number, color: string): string {
  const elapsedDots = [1, 2, 3].map(
    (step) => `<circle cx="-46" r="${4.8 - step * 0.6}" transform="rotate(${step * 22.5})"/>`,
  );
  return `
    <g transform="scale(${diameter})" fill="${color}">
      <path d="M0 -46A46 46 0 1 1 -46 0" fill="none" stroke="${color}" stroke-width="8" stroke-linecap="round"/>
      ${elapsedDots.join('')}
      <path d="${HANDSET_PATH}" transform="scale(2.3) translate(-11.7 -12.3)"/>
    </g>`;
}

const BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="${ACCENT_HIGHLIGHT}"/><stop offset="1" stop-color="${ACCENT}"/>
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" fill="url(#background)"/>`;

const IMAGES = [
  { fileName: 'icon.png', sizePx: 1024, content: BACKGROUND + drawMark(0.72, 'white') },
  // Launchers may crop all but the middle 61% of an adaptive icon.
  { fileName: 'adaptive-icon.png', sizePx: 1024, content: drawMark(0.46, 'white') },
  { fileName: 'splash-icon.png', sizePx: 512, content: drawMark(0.96, ACCENT) },
  { fileName: 'notification-icon.png', sizePx: 96, content: drawMark(0.92, 'white') },
];

for (const { fileName, sizePx, content } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${content}</svg>`;
  const png = new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } }).render().asPng();
  await writeFile(new URL(`../apps/phone/assets/${fileName}`, import.meta.url), png);
}
