import { expect, type Page } from '@playwright/test';
import { CALLER_TONE_HZ } from './audio.ts';
import { readSafetyCode } from './safety-code.ts';

export type CallerPage = ReturnType<typeof createCallerPage>;

/** The caller page, as a caller operates it. */
export function createCallerPage(page: Page) {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });

  return {
    page,
    toneHz: CALLER_TONE_HZ,
    getButton,
    call: () => getButton('Call').click(),
    callAgain: () => getButton('Call again').click(),
    cancel: () => getButton('Cancel').click(),
    hangUp: () => getButton('Hang up').click(),
    toggleMute: () => getButton('Mute').click(),
    readSafetyCode: () => readSafetyCode(page),
    /** Waits until the line that announces the call's state reads `status`. */
    expectStatus: (status: string | RegExp) => expect(page.getByRole('status')).toHaveText(status),
    expectText: (text: string | RegExp) =>
      expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),
  };
}
