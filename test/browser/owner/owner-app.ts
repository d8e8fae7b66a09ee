/** The steps that the owner takes on the app's screens, on top of the dev phone's page object. */
import { expect } from '@playwright/test';
import type { DevPhone } from '../support/dev-phone.ts';

export type OwnerApp = ReturnType<typeof createOwnerApp>;

export function createOwnerApp(phone: DevPhone) {
  const { app, page } = phone;
  // The screens below the top one stay mounted, so text and test ids need the visibility filter.
  const getText = (text: string | RegExp) =>
    app.getByText(text, { exact: true }).filter({ visible: true });
  const getByTestId = (testId: string) => app.getByTestId(testId).filter({ visible: true });
  const getControl = (role: Parameters<typeof app.getByRole>[0], name: string | RegExp) =>
    app.getByRole(role, { name, exact: true });
  const getButton = (name: string | RegExp) => getControl('button', name);
  const getField = (name: string) => getControl('textbox', name);
  const pressButton = (name: string | RegExp) => getButton(name).click();
  const selectOption = (name: string) => getControl('radio', name).click();
  const goBack = () => pressButton('Back');
  const linkRows = getByTestId('link-row');

  /** Taps a preset's shortcut, returns to Links, and returns the link's URL. */
  async function addLink(presetLabel = 'Delivery') {
    const url = await phone.createLink(presetLabel);
    await goBack();
    return url;
  }

  /** Fills the Create form, stays on Share, and returns the link's URL. */
  async function createNamedLink(name: string, { preset = 'Custom', privateNote = '' } = {}) {
    await pressButton('New link');
    await selectOption(preset);
    await getField('Name').fill(name);
    await getField('Private note').fill(privateNote);
    await pressButton('Create');
    return getByTestId('link-url').innerText();
  }

  /** Presses Save, and waits until the editor has closed. */
  async function saveEdit() {
    await pressButton('Save');
    await expect(getButton('Save')).toBeHidden();
  }

  /** Goes from Share to the print dialog, and returns the page that is printed. */
  async function printSign() {
    await pressButton('Print sign');
    const [printWindow] = await Promise.all([page.waitForEvent('popup'), pressButton('Print')]);
    // That window is busy with its print dialog, so its document is opened again.
    const sign = await page.context().newPage();
    await sign.goto(printWindow.url());
    return sign;
  }

  async function swipeFirstLink() {
    await linkRows.first().hover();
    const box = await linkRows.first().boundingBox();
    const startX = box.x + box.width - 30;
    const y = box.y + box.height / 2;
    await page.mouse.move(startX, y);
    await page.mouse.down();
    await page.mouse.move(startX - box.width / 2, y, { steps: 10 });
    await page.mouse.up();
  }

  return {
    ...phone,
    linkRows,
    callRecords: getByTestId('call-record'),
    countdowns: getByTestId('countdown'),
    dialog: app.getByRole('alertdialog'),
    getText,
    getByTestId,
    getControl,
    getButton,
    getField,
    pressButton,
    selectOption,
    goBack,
    addLink,
    createNamedLink,
    saveEdit,
    printSign,
    swipeFirstLink,
    openLink: (name: string) => linkRows.filter({ hasText: name }).click(),
    openFirstLink: () => linkRows.first().click(),
    expectText: (text: string | RegExp) => expect(getText(text)).toBeVisible(),
  };
}
