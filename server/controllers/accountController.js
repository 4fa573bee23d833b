import { loadProfile } from '../services/sessions.js';

export async function getOwnProfile(request, response) {
  response.json(await loadProfile(request.app.locals.pool, { userId: request.member.user_id }));
}
