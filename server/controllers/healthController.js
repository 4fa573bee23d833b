import { pingDatabase } from '../models/database.js';

export async function getHealth(request, response) {
  await pingDatabase(request.app.locals.pool);
  response.json({ status: 'ok' });
}
