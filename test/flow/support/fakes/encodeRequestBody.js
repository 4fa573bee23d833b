import { randomUUID } from 'node:crypto';
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';
import { readFileBytes } from './fileSystem';

// Android reports both a missing type and a missing file as a network error.
function readPartContent(part) {
  if (part.string !== undefined) {
    return part.string;
  }
  if (!part.headers['content-type']) {
    throw new Error('Binary FormData part needs a content-type header.');
  }
  return readFileBytes(part.uri);
}

function encodeMultipartBody(parts, headers) {
  const contentType = headers['content-type'] ?? 'multipart/form-data';
  if (!contentType.startsWith('multipart/')) {
    throw new Error(`FormData needs a multipart content-type, received "${contentType}"`);
  }
  const boundary = randomUUID();
  const body = {};
  const chunks = [];
  for (const part of parts) {
    const content = readPartContent(part);
    const headerLines = Object.entries(part.headers).map(([name, text]) => `${name}: ${text}\r\n`);
    chunks.push(`--${boundary}\r\n`, ...headerLines, '\r\n', content, '\r\n');
    body[part.fieldName] = content;
  }
  chunks.push(`--${boundary}--\r\n`);

  return {
    headers: { ...headers, 'content-type': `multipart/form-data; boundary=${boundary}` },
    bytes: Buffer.concat(chunks.map((chunk) => Buffer.from(chunk))),
    body,
  };
}

/** Converts the argument of XMLHttpRequest.send to the headers, bytes and body of a request. */
export default function encodeRequestBody(data, headers) {
  const { string, base64, formData } = convertRequestBody(data) ?? {};
  if (formData) {
    return encodeMultipartBody(formData, headers);
  }
  if (string === undefined && base64 === undefined) {
    return { headers };
  }
  if (!headers['content-type']) {
    throw new Error('Payload is set but no content-type header specified');
  }
  const bytes = string === undefined ? Buffer.from(base64, 'base64') : Buffer.from(string);
  const isJson = headers['content-type'].startsWith('application/json');
  return { headers, bytes, body: isJson ? JSON.parse(bytes) : bytes.toString() };
}
