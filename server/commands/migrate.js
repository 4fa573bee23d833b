import { readDatabaseUrl } from '../config.js';
import runMigrations from '../models/runMigrations.js';
import runCommand from './runCommand.js';

await runCommand(async () => {
  const migrationNames = await runMigrations(readDatabaseUrl(process.env));
  console.log(
    migrationNames.map((name) => `Applied ${name}`).join('\n') || 'No pending migrations',
  );
});
