import { readFile } from 'node:fs/promises';

export default async function readJsonFile(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}
