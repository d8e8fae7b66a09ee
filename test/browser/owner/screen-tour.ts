/** Walks through every screen of the owner's app, and through the states that change its look. */
import { expect } from '@playwright/test';
import type { CallerPage } from '../support/caller-page.ts';
import type { OwnerApp } from './owner-app.ts';

const LONGEST_NAME = 'Grey Volkswagen by the Kreuzberg market🚗';

interface Tour {
  /** A fresh install. */
  owner: OwnerApp;
  openCaller: (url: string) => Promise<CallerPage>;
  /** Runs on each screen. */
  inspectScreen: (screenName: string) => Promise<void>;
}

async function visitFirstLaunch({ owner, inspectScreen }: Tour) {
  await owner.expectText('Calls without a phone number');
  await inspectScreen('age-gate');
  await owner.pressButton('I am under 18');
  await owner.expectText('Permissions');
  await inspectScreen('permissions');
  await owner.pressButton('Continue');
  await owner.expectText('No links yet');
  await inspectScreen('links-empty');
  await owner.pressButton('Create');
  await inspectScreen('create-locked');
  await owner.pressButton('I am 18 or older');
}

async function visitCreateAndShare({ owner, inspectScreen }: Tour) {
  await owner.selectOption('QR sign');
  await owner.getField('Name').fill(LONGEST_NAME);
  await owner.selectOption('Other');
  await owner.getField('Duration').fill('10');
  await inspectScreen('create');
  await owner.selectOption('30 days');
  await owner.pressButton('Create');
  await expect(owner.getByTestId('link-qr')).toBeVisible();
  await inspectScreen('share');
  await owner.pressButton('Print sign');
  await inspectScreen('sign');
  await owner.goBack();
  await owner.goBack();
}

async function visitEditors({ owner, inspectScreen }: Tour) {
  await owner.openFirstLink();
  const editors = {
    expiry: /^Change expiry/,
    'quiet-hours': /^Quiet hours/,
    note: /^Private note/,
  };
  for (const [screenName, rowName] of Object.entries(editors)) {
    await owner.pressButton(rowName);
    await inspectScreen(screenName);
    await owner.goBack();
  }
  await owner.pressButton('Delete');
  await expect(owner.dialog).toHaveCSS('opacity', '1');
  await inspectScreen('confirmation');
  await owner.pressButton('Cancel');
  await owner.goBack();
}

async function visitCalls({ owner, openCaller, inspectScreen }: Tour) {
  const caller = await openCaller(await owner.addLink('Delivery'));
  await caller.call();
  await owner.accept();
  await expect(owner.getByTestId('call-status')).toHaveText(/^0:/);
  await inspectScreen('in-call');
  await owner.pressButton('Report & block');
  await owner.selectOption('Spam');
  await inspectScreen('report');
  await owner.goBack();
  await owner.hangUp();

  await caller.callAgain();
  await owner.decline();
  await expect(owner.getButton('Call me now')).toBeVisible();
  await inspectScreen('links');
  await owner.openLink('Delivery');
  await expect(owner.getButton('Call me now')).toBeVisible();
  await inspectScreen('link-detail');
  await owner.pressButton(/^Answered/);
  await owner.expectText('Safety code');
  await inspectScreen('call-record');
  await owner.goBack();
  await owner.goBack();
  await caller.page.close();
}

async function visitSettings({ owner, inspectScreen }: Tour) {
  await owner.pressButton('Settings');
  await inspectScreen('settings');
  await owner.pressButton(/^Focus/);
  await inspectScreen('focus-guide');
  await owner.goBack();
  await owner.pressButton(/^Nickname/);
  await inspectScreen('nickname');
  await owner.goBack();
  await owner.goBack();
}

async function visitWarnings({ owner, inspectScreen }: Tour) {
  for (const label of ['Microphone denied', 'Notifications denied', 'Offline']) {
    await owner.setSwitch(label, true);
  }
  await owner.expectText('Notifications are off');
  await owner.display.scrollIntoViewIfNeeded();
  await inspectScreen('links-warnings');
}

export async function visitEveryScreen(tour: Tour) {
  await visitFirstLaunch(tour);
  await visitCreateAndShare(tour);
  await visitEditors(tour);
  await visitCalls(tour);
  await visitSettings(tour);
  await visitWarnings(tour);
}
