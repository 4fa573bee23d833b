-- Up Migration

-- Deleting a member updates each of their inspections, which is too slow to do for a whole
-- organization in one request. Its deletion therefore removes only the users, and user_id is NULL
-- until the purge has removed the inspections and then the member.
ALTER TABLE members ALTER COLUMN user_id DROP NOT NULL;
