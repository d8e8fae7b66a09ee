import { expect, listRows, test } from './owner/fixtures.ts';
import { seedDatabase } from './owner/seed-database.ts';

test('a swipe deletes nothing when its confirmation is cancelled', async ({ server, owner }) => {
  await owner.addLink();

  await owner.swipeFirstLink();
  await owner.pressButton('Cancel');

  await owner.openFirstLink();
  await owner.expectText('No calls yet');
  expect(await listRows(server, 'links')).toHaveLength(1);
});

test('offline, a banner appears and creating and editing are disabled', async ({ owner }) => {
  await owner.addLink();

  await owner.setSwitch('Offline', true);

  await owner.expectText('You’re offline');
  for (const name of ['New link', 'Delivery']) await expect(owner.getButton(name)).toBeDisabled();
  await owner.openFirstLink();
  for (const name of ['Pause', 'Change expiry', 'Quiet hours, Off']) {
    await expect(owner.getButton(name)).toBeDisabled();
  }
});

test('an offline deletion is noted until the server has it', async ({ server, owner }) => {
  const note = owner.getText('A deleted link stops working once this phone is back online.');
  await owner.addLink();
  await owner.setSwitch('Offline', true);
  await owner.openFirstLink();
  await owner.pressButton('Delete');
  await owner.dialog.getByRole('button', { name: 'Delete' }).click();
  await expect(note).toBeVisible();

  await owner.setSwitch('Offline', false);

  await expect(note).toBeHidden();
  expect(await listRows(server, 'links')).toEqual([]);
});

test.describe('with 200 links and 5,000 records', () => {
  const MAX_MOUNTED_ROW_COUNT = 80;

  test.beforeEach(({ owner }) => seedDatabase(owner, { linkCount: 200, recordCount: 5_000 }));

  /** Scrolls until `targetRow` is mounted, and returns the most rows that were mounted at once. */
  async function scrollToRow(rows, targetRow) {
    let maxRowCount = 0;
    await expect(async () => {
      await rows.last().evaluate((row) => row.scrollIntoView());
      maxRowCount = Math.max(maxRowCount, await rows.count());
      expect(await targetRow.count()).toBeGreaterThan(0);
    }).toPass({ intervals: [100] });
    return maxRowCount;
  }

  test('both lists mount a bounded number of rows while they scroll', async ({ owner }) => {
    const { linkRows, callRecords } = owner;
    await owner.openLink('Delivery');
    const record150 = callRecords.filter({ hasText: /^Answered2:30/ });
    expect(await scrollToRow(callRecords, record150)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);

    await owner.goBack();
    const lastLink = linkRows.filter({ hasText: 'Copy 199' });
    expect(await scrollToRow(linkRows, lastLink)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  test('a tick changes only the text of countdowns', async ({ owner }) => {
    const listNextChanges = () =>
      owner.app.evaluate(
        (app) =>
          new Promise((resolve) => {
            const observer = new MutationObserver((mutations) => {
              observer.disconnect();
              const changes = mutations.map(
                ({ type, target }) => `${type} in ${target.parentElement.dataset.testid}`,
              );
              resolve([...new Set(changes)]);
            });
            observer.observe(app, {
              subtree: true,
              childList: true,
              attributes: true,
              characterData: true,
            });
          }),
      );

    // The first changes are the list mounting its rows in batches.
    await expect.poll(listNextChanges).toEqual(['characterData in countdown']);
  });
});

test('a start that cannot read the keychain says so, and Try again opens the links', async ({
  owner,
}) => {
  await owner.addLink();
  await owner.page.addInitScript(() => {
    const readItem = localStorage.getItem.bind(localStorage);
    let hasFailed = false;
    Storage.prototype.getItem = (key) => {
      if (hasFailed || !key.endsWith('database-key')) return readItem(key);
      hasFailed = true;
      throw new Error('The keychain is locked');
    };
  });
  await owner.page.reload();
  await owner.expectText('Your links could not be opened');

  await owner.pressButton('Try again');
  await expect(owner.linkRows).toHaveCount(1);
});

test('a missed call is new until its link has been opened', async ({ owner, openCaller }) => {
  const caller = await openCaller(await owner.addLink());
  await caller.call();
  await caller.expectStatus('Ringing…');
  await caller.cancel();
  await expect(owner.linkRows.getByLabel('new')).toBeVisible();

  await owner.openFirstLink();
  await owner.goBack();
  await expect(owner.linkRows.getByLabel('new')).toBeHidden();
  await expect(owner.linkRows).toContainText('1 missed');
});
