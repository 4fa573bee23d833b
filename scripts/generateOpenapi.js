import { writeFile } from 'node:fs/promises';
import { generateOpenapiText, OPENAPI_FILE_PATH } from './openapi/openapiDocument.js';

await writeFile(OPENAPI_FILE_PATH, await generateOpenapiText());
