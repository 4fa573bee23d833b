// The accounts that the seed creates.

export const TEST_LOGIN_PASSWORD = 'rigwalk-demo';

export const ADMIN_ACCOUNT = { display_name: 'Maria Alvarez', email: 'admin@demofreight.test' };

export const DRIVER_ACCOUNTS = [
  { display_name: 'Dwayne Carter', email: 'driver@demofreight.test' },
  { display_name: 'Harpreet Singh', email: 'driver2@demofreight.test' },
  { display_name: 'Tom Kowalski', email: 'driver3@demofreight.test' },
  { display_name: 'José Ramírez', email: 'driver4@demofreight.test' },
  { display_name: 'Keisha Bell', email: 'driver5@demofreight.test' },
];
