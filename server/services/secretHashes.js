// Salted, slow hashes for secrets that are short enough to guess: passwords and reset codes.

import argon2 from 'argon2';

const ARGON2_OPTIONS = {
  type: argon2.argon2id,
  memoryCost: 19 * 1024,
  timeCost: 2,
  parallelism: 1,
};

// Keyboards differ in whether they send an accented letter as one code point or as two.
export function hashSecret(secret) {
  return argon2.hash(secret.normalize(), ARGON2_OPTIONS);
}

/** Takes as long for an undefined secretHash, so the duration reveals no account's existence. */
export async function verifySecret(secretHash, secret) {
  if (!secretHash) {
    await hashSecret(secret);
    return false;
  }
  return argon2.verify(secretHash, secret.normalize());
}
