// Reads a PDF from standard input and prints its text. readPdfText.js runs this script.

import { buffer } from 'node:stream/consumers';
import { extractText } from 'unpdf';

const { text: pageTexts } = await extractText(new Uint8Array(await buffer(process.stdin)));
console.log(pageTexts.join('\n'));
