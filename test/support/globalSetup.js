import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { createDatabase, getDatabaseUrl, loadEnvironmentFile } from '../../dev/databaseServer.js';

/** Migrates one template database, which each test file then copies. */
export default async function createTemplateDatabase() {
  loadEnvironmentFile();
  const databaseName = `rigwalk_test_${randomBytes(4).toString('hex')}`;
  await createDatabase(databaseName);
  process.env.TEST_TEMPLATE_DATABASE_NAME = databaseName;

  execFileSync(process.execPath, ['server/commands/migrate.js'], {
    env: { ...process.env, DATABASE_URL: getDatabaseUrl(databaseName) },
  });
}
