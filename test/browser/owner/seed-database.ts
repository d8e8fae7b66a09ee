/** Fills a dev phone's SQLite database faster than its screens could. */
import type { Statement } from '@call-link/dev-phone/stand-ins/sqlite-file.ts';
import type { Page } from '@playwright/test';
import type { OwnerApp } from './owner-app.ts';

const NUMBERS =
  'WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ?)';

const INSERT_RECORDS = `${NUMBERS}
  INSERT INTO call_records (id, link_id, started_at, ended_at, outcome, duration_sec)
  SELECT 'record-' || n, id, created_at - n * 600000, created_at - n * 600000, 'answered', n
  FROM links, numbers`;

const COPY_LINK = `${NUMBERS}
  INSERT INTO links (id, slug, name, preset, created_at, expires_at, paused, quiet_hours_json,
    live_activity, private_note, is_registered)
  SELECT 'link-' || n, slug, 'Copy ' || n, preset, created_at - n, expires_at + n, paused,
    quiet_hours_json, 0, private_note, is_registered
  FROM links, numbers`;

/** The dev phone replays its journal of statements at the next start. */
export async function appendToJournal(page: Page, statements: Statement[]) {
  await page.evaluate(async (journalEntry) => {
    const request = indexedDB.open('dev-phone/owner/sqlite');
    await new Promise((resolve) => request.addEventListener('success', resolve));
    const transaction = request.result.transaction('journal', 'readwrite');
    transaction.objectStore('journal').add(journalEntry);
    await new Promise((resolve) => transaction.addEventListener('complete', resolve));
  }, statements);
}

/**
 * Creates one link with `recordCount` calls, of which the nth lasted n seconds, and older copies of
 * that link up to `linkCount`. The phone is left offline: the server does not know the copies.
 */
export async function seedDatabase(owner: OwnerApp, { linkCount, recordCount }) {
  await owner.addLink();
  await owner.setSwitch('Offline', true);
  await owner.setSwitch('App killed', true);

  const statements = [
    { sql: INSERT_RECORDS, parameters: [recordCount] },
    { sql: COPY_LINK, parameters: [linkCount - 1] },
  ];
  await appendToJournal(owner.page, statements);

  await owner.setSwitch('App killed', false);
}
