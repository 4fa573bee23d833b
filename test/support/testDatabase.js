import { randomBytes } from 'node:crypto';
import { createDatabase, getDatabaseUrl } from '../../dev/databaseServer.js';

/** Creates an empty, migrated database and returns its URL. The global teardown drops it. */
export async function createTestDatabase() {
  const templateName = process.env.TEST_TEMPLATE_DATABASE_NAME;
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await createDatabase(databaseName, templateName);
  return getDatabaseUrl(databaseName);
}
