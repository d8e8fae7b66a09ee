import { fileURLToPath } from 'node:url';
import type { Browser } from '@playwright/test';

const IMAGE_DIRECTORY = new URL('../../docs/images/', import.meta.url);

const LAYOUT_CSS = `
  body { margin: 0; font: 600 24px -apple-system, Inter, system-ui, sans-serif; color: #14264d; }
  main { display: flex; gap: 56px; width: max-content; padding: 64px 68px 40px; background: #dfe9fc; }
  figure { margin: 0; text-align: center; }
  figcaption { margin-top: 40px; letter-spacing: -0.02em; }
  img {
    display: block;
    width: 390px;
    border-radius: 52px;
    box-shadow: 0 0 0 10px #0b0b0f, 0 0 0 12px #6b7080, 0 24px 48px #14264d55;
  }
`;

/** Writes `screenshotsByCaption` side by side, each in a phone's frame, to docs/images/`fileName`. */
export async function composeImage(
  browser: Browser,
  fileName: string,
  screenshotsByCaption: Record<string, Buffer>,
) {
  const figures = Object.entries(screenshotsByCaption).map(
    ([caption, png]) => `
      <figure>
        <img src="data:image/png;base64,${png.toString('base64')}">
        <figcaption>${caption}</figcaption>
      </figure>`,
  );
  const page = await browser.newPage({ deviceScaleFactor: 1 });
  await page.setContent(`<style>${LAYOUT_CSS}</style><main>${figures.join('')}</main>`);
  const path = fileURLToPath(new URL(fileName, IMAGE_DIRECTORY));
  await page.getByRole('main').screenshot({ path, quality: 88 });
  await page.close();
}
