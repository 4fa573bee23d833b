import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { createDatabase, getDatabaseUrl, loadEnvironmentFile } from '../../dev/databaseServer.js';
import { startServerProcess } from './serverProcess.js';
import { createTestDatabase } from './testDatabase.js';

/** Migrates the database that createTestDatabase copies. */
async function createTemplateDatabase() {
  const databaseName = `rigwalk_test_${randomBytes(4).toString('hex')}`;
  await createDatabase(databaseName);
  process.env.TEST_TEMPLATE_DATABASE_NAME = databaseName;

  execFileSync(process.execPath, ['server/commands/migrate.js'], {
    env: { ...process.env, DATABASE_URL: getDatabaseUrl(databaseName) },
  });
}

/** All flow tests share this server. Their organizations keep their data apart. */
async function startFlowServer() {
  const server = await startServerProcess(await createTestDatabase());
  process.env.TEST_FLOW_API_URL = server.url;
  process.env.TEST_FLOW_DATABASE_URL = server.databaseUrl;
  globalThis.flowServer = server;
}

export default async function setUpTestRun() {
  loadEnvironmentFile();
  await createTemplateDatabase();
  await startFlowServer();
}
