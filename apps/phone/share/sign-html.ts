/** The printed sign. Its content fits the area that A4 and Letter have in common. */
import escapeHtml from 'escape-html';
import { PRINT_COLORS } from '../ui/theme.ts';
import { createQrPath } from './qr-path.ts';
import {
  formatSignExpiry,
  SIGN_HEADLINE,
  SIGN_INSTRUCTIONS,
  type SharedLink,
} from './share-texts.ts';

const SIGN_CSS = `
  @page { margin: 14mm; }
  body {
    max-width: 170mm;
    margin: 0 auto;
    color: ${PRINT_COLORS.ink};
    font: 17pt/1.2 system-ui, sans-serif;
    text-align: center;
    overflow-wrap: anywhere;
  }
  h1 { margin: 8mm 0 0; font-size: 50pt; letter-spacing: -0.02em; }
  h2 { max-height: 4.8em; margin: 4mm 0 0; overflow: hidden; font-size: 28pt; font-weight: 500; }
  svg { display: block; width: 135mm; height: 135mm; margin: 0 auto; }
  p { margin: 0 0 3mm; }
  .detail { color: ${PRINT_COLORS.secondaryInk}; font-size: 12pt; }
`;

export function renderSignHtml(link: SharedLink): string {
  const { moduleCount, pathData } = createQrPath(link.url);
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>${SIGN_HEADLINE}</title>
    <style>${SIGN_CSS}</style>
  </head>
  <body>
    <h1>${SIGN_HEADLINE}</h1>
    <h2 dir="auto">${escapeHtml(link.name)}</h2>
    <svg viewBox="0 0 ${moduleCount} ${moduleCount}"><path d="${pathData}"/></svg>
    <p>${SIGN_INSTRUCTIONS}</p>
    <p class="detail">${escapeHtml(link.url)}</p>
    <p class="detail">${escapeHtml(formatSignExpiry(link))}</p>
  </body>
</html>`;
}
