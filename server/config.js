import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createSecureContext } from 'node:tls';
import express from 'express';

const DEFAULT_PORT = 3000;
const MAX_PORT = 65535;
const MIN_JWT_SECRET_LENGTH = 32;

// The messages for DATABASE_URL and JWT_SECRET omit the value, because they reach the logs.
export function readDatabaseUrl({ DATABASE_URL }) {
  if (!/^postgres(ql)?:\/\//.test(DATABASE_URL)) {
    const received = DATABASE_URL ? 'a value with another scheme' : 'no value';
    throw new Error(
      `DATABASE_URL must be a URL such as postgres://user:password@host:5432/database, received ${received}`,
    );
  }
  return DATABASE_URL;
}

function readJwtSecret({ JWT_SECRET = '' }) {
  if (JWT_SECRET.length < MIN_JWT_SECRET_LENGTH) {
    throw new Error(
      `JWT_SECRET must have at least ${MIN_JWT_SECRET_LENGTH} characters, received ${JWT_SECRET.length}`,
    );
  }
  return JWT_SECRET;
}

export function parsePort(variableName, value) {
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(
      `${variableName} must be an integer from 1 to ${MAX_PORT}, received "${value}"`,
    );
  }
  return port;
}

/** Converts the text of TRUST_PROXY to a value for Express's "trust proxy" setting. */
function readTrustProxy({ TRUST_PROXY }) {
  if (!TRUST_PROXY || TRUST_PROXY === 'false') {
    return false;
  }
  if (TRUST_PROXY === 'true') {
    return true;
  }
  if (/^\d+$/.test(TRUST_PROXY)) {
    return Number(TRUST_PROXY);
  }
  try {
    express().set('trust proxy', TRUST_PROXY);
  } catch {
    throw new Error(
      `TRUST_PROXY must be a hop count or a comma-separated list of addresses, subnets and names such as loopback, received "${TRUST_PROXY}"`,
    );
  }
  return TRUST_PROXY;
}

function readTlsFile(variableName, filePath) {
  if (!filePath) {
    throw new Error(
      `TLS_CERT_FILE and TLS_KEY_FILE must be set together, received no ${variableName}`,
    );
  }
  try {
    return readFileSync(filePath);
  } catch (error) {
    throw new Error(
      `${variableName} must be a readable file, received "${path.resolve(filePath)}" (${error.code})`,
    );
  }
}

function readTlsOptions({ TLS_CERT_FILE, TLS_KEY_FILE }) {
  if (!TLS_CERT_FILE && !TLS_KEY_FILE) {
    return undefined;
  }
  const tlsOptions = {
    cert: readTlsFile('TLS_CERT_FILE', TLS_CERT_FILE),
    key: readTlsFile('TLS_KEY_FILE', TLS_KEY_FILE),
  };
  try {
    createSecureContext(tlsOptions);
  } catch (error) {
    throw new Error(
      `TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its private key, received "${TLS_CERT_FILE}" and "${TLS_KEY_FILE}" (${error.message})`,
    );
  }
  return tlsOptions;
}

/** Returns the server's config, or throws an error that names the invalid variable. */
export function readConfig(environment) {
  const config = {
    databaseUrl: readDatabaseUrl(environment),
    jwtSecret: readJwtSecret(environment),
    // Without a host, Node listens on all interfaces.
    host: environment.HOST || undefined,
    port: parsePort('PORT', environment.PORT || DEFAULT_PORT),
    tlsOptions: readTlsOptions(environment),
    trustProxy: readTrustProxy(environment),
    isHttpsRequired: true,
  };
  if (!config.tlsOptions && !config.trustProxy) {
    throw new Error(
      'TLS is required: set TLS_CERT_FILE and TLS_KEY_FILE to serve HTTPS directly, or TRUST_PROXY to run behind a TLS proxy',
    );
  }
  return config;
}
