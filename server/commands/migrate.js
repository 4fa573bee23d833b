import runMigrations from '../models/runMigrations.js';

const migrationNames = await runMigrations(process.env.DATABASE_URL);
console.log(migrationNames.map((name) => `Applied ${name}`).join('\n') || 'No pending migrations');
