import { expect, type Page } from '@playwright/test';

const EMOJI = /\p{Extended_Pictographic}/gu;

/** Waits for the five emoji that `page` shows, and returns them as one string. */
export async function readSafetyCode(page: Page) {
  const element = page.getByTestId('safety-code');
  const listEmoji = async () => (await element.innerText()).match(EMOJI) ?? [];
  await expect(element).toBeVisible();
  await expect.poll(listEmoji).toHaveLength(5);
  return (await listEmoji()).join('');
}
