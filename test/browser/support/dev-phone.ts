import { expect, type Page } from '@playwright/test';
import { readSafetyCode } from './safety-code.ts';

export type DevPhone = ReturnType<typeof createDevPhone>;

/** The dev phone, as its owner operates it. */
export function createDevPhone(page: Page, toneHz: number) {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const getSwitch = (name: string) =>
    page.getByRole('complementary').getByRole('switch', { name, exact: true });
  // The screens below the top one stay in the document.
  const getVisible = (testId: string) => page.getByTestId(testId).filter({ visible: true });
  const incomingCall = page.getByRole('region', { name: 'Incoming call' });

  async function waitForPushService() {
    const isOffline = await getSwitch('Offline').isChecked();
    await expect(page.getByTestId('push-status')).toHaveAttribute(
      'data-connected',
      String(!isOffline),
    );
  }

  /** Sets a switch of the control panel, and waits until it has taken effect. */
  async function setSwitch(label: string, isOn: boolean) {
    if ((await getSwitch(label).isChecked()) === isOn) return;
    const reloadsPage = label === 'Android' || (label === 'App killed' && isOn);
    await Promise.all([reloadsPage && page.waitForEvent('load'), getSwitch(label).click()]);
    await waitForPushService();
  }

  async function completeOnboarding() {
    await getButton('I am 18 or older').click();
    await getButton('Continue').click();
    await expect(getButton('New link')).toBeVisible();
  }

  /** Taps a preset's shortcut on the Links screen, stays on Share, and returns the link's URL. */
  async function createLink(presetLabel = 'Delivery') {
    await getButton(presetLabel).click();
    return getVisible('link-url').innerText();
  }

  /** Goes from Share to the detail screen of the only link, which lists its calls. */
  async function openHistoryFromShare() {
    await getButton('Back').click();
    await getVisible('link-row').click();
  }

  return {
    page,
    toneHz,
    /** The phone's whole screen, without the switches. */
    display: page.locator('.display'),
    /** The app alone. It is absent while a system screen covers it. */
    app: page.getByTestId('app-window'),
    incomingCall,
    notifications: page.getByRole('article', { name: 'Notification' }),
    liveActivities: page.getByRole('article', { name: 'Live Activity' }),
    shareSheet: page.getByRole('dialog', { name: 'Share sheet' }),
    callRecords: getVisible('call-record'),
    getButton,
    getVisible,
    getSwitch,
    setSwitch,
    waitForPushService,
    completeOnboarding,
    createLink,
    openHistoryFromShare,
    expectRinging: (linkName: string) =>
      expect(incomingCall.getByRole('heading')).toHaveText(linkName),
    accept: () => getButton('Accept').click(),
    decline: () => getButton('Decline').click(),
    hangUp: () => getButton('Hang up').click(),
    readSafetyCode: () => readSafetyCode(page),
    readClipboard: () => page.evaluate(() => navigator.clipboard.readText()),
  };
}
