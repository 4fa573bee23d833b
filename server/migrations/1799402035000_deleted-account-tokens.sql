-- Up Migration

-- The refresh tokens of deleted accounts, with no reference to a member or an organization.
CREATE TABLE deleted_account_tokens (
  refresh_token_hash text PRIMARY KEY,
  expires_at timestamptz(3) NOT NULL
);
