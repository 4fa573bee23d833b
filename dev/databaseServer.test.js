import process from 'node:process';
import { getDevelopmentDatabaseUrl } from './databaseServer.js';

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  ['postgres://ana@localhost:5433/fleet', 'postgres://ana@localhost:5433/fleet'],
  ['postgres://ana@localhost:5433', 'postgres://ana@localhost:5433/rigwalk_dev'],
  ['postgresql://localhost/?ssl=true', 'postgresql://localhost/rigwalk_dev?ssl=true'],
])('reads DATABASE_URL %p as %p', (value, expectedUrl) => {
  jest.replaceProperty(process, 'env', { DATABASE_URL: value });

  expect(getDevelopmentDatabaseUrl()).toBe(expectedUrl);
});

test.each(['not a url', 'localhost:5432'])('rejects %p and names DATABASE_URL', (value) => {
  jest.replaceProperty(process, 'env', { DATABASE_URL: value });

  expect(getDevelopmentDatabaseUrl).toThrow('DATABASE_URL must be a URL');
});
