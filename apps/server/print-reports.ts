/** `npm run reports`: prints every stored Report & block as tab-separated text, newest first. */
import { createDatabase } from './database/database.ts';
import { createDatabaseError } from './production/startup-errors.ts';
import { loadEnvironment, parseVariable } from './settings/environment.ts';
import { exitOnSettingError } from './settings/setting-error.ts';
import { VARIABLE_SCHEMAS } from './settings/variables.ts';

async function printReports(): Promise<void> {
  const url = parseVariable<string>(
    loadEnvironment(),
    'DATABASE_URL',
    VARIABLE_SCHEMAS.DATABASE_URL,
  );
  const database = createDatabase(url, { maxConnections: 1, queryTimeoutMs: 0 });
  const blocks = await database
    .selectFrom('blocks')
    .selectAll()
    .orderBy('created_at', 'desc')
    .execute()
    .catch((error: unknown) => {
      throw createDatabaseError(error);
    });
  await database.destroy();

  const header = ['reported_at', 'reason', 'link_id', 'caller_fingerprint'];
  const rows = blocks.map((block) => [
    new Date(block.created_at).toISOString(),
    block.reason,
    block.link_id,
    block.caller_fingerprint ?? '-',
  ]);
  console.log([header, ...rows].map((cells) => cells.join('\t')).join('\n'));
}

await printReports().catch(exitOnSettingError);
