import { runServerScript } from '../support/serverProcess.js';
import { setUpTestApi } from '../support/testApi.js';
import { createAnonymousClient, createTestOrganization } from '../support/testClients.js';

const api = setUpTestApi();

describe('reset-code', () => {
  function runResetCode(...commandArguments) {
    return runServerScript(['server/commands/resetCode.js', ...commandArguments], {
      DATABASE_URL: api.databaseUrl,
    });
  }

  test('prints a code that resets the password', async () => {
    const { email } = (await createTestOrganization(api)).credentials;

    const [, resetCode] = runResetCode(email.toUpperCase()).stdout.match(/^Reset code: (\w+)$/m);

    const response = await createAnonymousClient(api)
      .post('/auth/reset-password')
      .send({ email, reset_code: resetCode, password: 'new-password-1' });
    expect(response.status).toBe(204);
  });

  test('fails for an unknown e-mail address', () => {
    expect(runResetCode('unknown@example.test')).toMatchObject({
      status: 1,
      stderr: 'No account has email "unknown@example.test"\n',
    });
  });

  test('prints the usage without an argument', () => {
    expect(runResetCode()).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage:') });
  });
});

describe('migrate', () => {
  function runMigrate(databaseUrl) {
    return runServerScript(['server/commands/migrate.js'], { DATABASE_URL: databaseUrl });
  }

  test('applies nothing to a migrated database', () => {
    expect(runMigrate(api.databaseUrl)).toMatchObject({
      status: 0,
      stdout: 'No pending migrations\n',
    });
  });

  test('names DATABASE_URL when the database does not exist', () => {
    const missingDatabaseUrl = new URL(api.databaseUrl);
    missingDatabaseUrl.pathname += '_missing';

    expect(runMigrate(missingDatabaseUrl.href)).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^The database at DATABASE_URL is unavailable/),
    });
  });
});
