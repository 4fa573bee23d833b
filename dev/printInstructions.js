import process from 'node:process';
import { renderUnicodeCompact } from 'uqr';
import { ADMIN_ACCOUNT, DRIVER_ACCOUNTS, TEST_LOGIN_PASSWORD } from './testLogins.js';

export default function printInstructions({ ports, lanHost, hasTestLogins }) {
  const phoneUrl = `exp://${lanHost}:${ports.metro}`;

  if (process.stdout.isTTY) {
    console.log(`\n${renderUnicodeCompact(phoneUrl)}`);
  }
  console.log(`
Rigwalk is running. Press Ctrl-C to stop.

  Browser preview  http://localhost:${ports.preview}
  Phone (Expo Go)  ${phoneUrl}
  API              http://${lanHost}:${ports.api}
`);
  if (hasTestLogins) {
    console.log(`  Administrator    ${ADMIN_ACCOUNT.email}`);
    console.log(`  Driver           ${DRIVER_ACCOUNTS[0].email}`);
    console.log(`  Password         ${TEST_LOGIN_PASSWORD}\n`);
  } else {
    console.log('  This database has no test logins. Only a database without tables is seeded.\n');
  }
}
