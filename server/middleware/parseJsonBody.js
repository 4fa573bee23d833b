import { MAX_JSON_BODY_BYTES } from '@rigwalk/common';
import express from 'express';
import requireContentType from './requireContentType.js';

export default [
  requireContentType('application/json'),
  express.json({ limit: MAX_JSON_BODY_BYTES }),
];
