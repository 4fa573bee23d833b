export async function insertUser(database, { email, passwordHash }) {
  const { rows } = await database.query(
    'INSERT INTO users (email, password_hash) VALUES ($1, $2) RETURNING id, email, password_hash',
    [email, passwordHash],
  );
  return rows[0];
}

export async function findUser(database, { userId }) {
  const { rows } = await database.query(
    'SELECT id, email, password_hash FROM users WHERE id = $1',
    [userId],
  );
  return rows[0];
}

export async function findUserByEmail(database, { email }) {
  const { rows } = await database.query(
    'SELECT id, email, password_hash FROM users WHERE email = $1',
    [email],
  );
  return rows[0];
}

/** Returns false when the user no longer exists or no longer has previousPasswordHash. */
export async function updatePasswordHash(database, { userId, previousPasswordHash, passwordHash }) {
  const { rowCount } = await database.query(
    'UPDATE users SET password_hash = $3 WHERE id = $1 AND password_hash = $2',
    [userId, previousPasswordHash, passwordHash],
  );
  return rowCount > 0;
}

/** The deletion cascades to the user's member, sessions, reset code and used invite code. */
export async function deleteUser(database, { userId }) {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}
