// Prints a password reset code for an account that no other administrator can create one for.

import { emailSchema } from '@rigwalk/common';
import { readDatabaseUrl } from '../config.js';
import { createDedicatedClient } from '../models/database.js';
import { findUserByEmail } from '../models/userModel.js';
import { issueResetCode } from '../services/passwords.js';
import runCommand from './runCommand.js';

function parseEmailArgument(argument = '') {
  const result = emailSchema.safeParse(argument);
  if (!result.success) {
    throw new Error(
      `email must be an e-mail address, received "${argument}"\n` +
        'Usage: npm run reset-code --workspace server -- <email>',
    );
  }
  return result.data;
}

await runCommand(async () => {
  const databaseUrl = readDatabaseUrl(process.env);
  const email = parseEmailArgument(process.argv[2]);

  const client = createDedicatedClient({ databaseUrl, applicationName: 'rigwalk-reset-code' });
  await client.connect();
  try {
    const user = await findUserByEmail(client, { email });
    if (!user) {
      throw new Error(`No account has email "${email}"`);
    }
    const { reset_code, expires_at } = await issueResetCode(client, { userId: user.id });
    console.log(`Reset code: ${reset_code}\nExpires at: ${expires_at.toISOString()}`);
  } finally {
    await client.end();
  }
});
