import { readFile } from 'node:fs/promises';
import process from 'node:process';
import { generateOpenapiText, OPENAPI_FILE_PATH } from './openapi/openapiDocument.js';

if ((await readFile(OPENAPI_FILE_PATH, 'utf8')) !== (await generateOpenapiText())) {
  console.error(`${OPENAPI_FILE_PATH} differs from the routes and schemas. Run npm run openapi.`);
  process.exitCode = 1;
}
