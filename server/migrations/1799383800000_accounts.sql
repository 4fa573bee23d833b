-- Up Migration

-- Sorts digit sequences by value ("2" before "10") and letters without regard to case.
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn-true');

-- The format of JavaScript's Date.prototype.toISOString, in any session time zone.
CREATE FUNCTION format_timestamp(instant timestamptz) RETURNS text
  LANGUAGE sql STABLE PARALLEL SAFE
  RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Timestamps have millisecond precision, so a JavaScript Date in a cursor matches its row exactly.
CREATE TABLE organizations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  time_zone text NOT NULL,
  usdot_number text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Set when deletion is requested. The purge removes the row after the organization's records.
  deleted_at timestamptz(3)
);
CREATE INDEX organizations_deleted_at_index ON organizations (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL CONSTRAINT users_email_unique UNIQUE,
  password_hash text NOT NULL
);

CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  -- NULL between the deletion of the organization and its purge. Deleting a member updates each of
  -- their inspections, which is too slow to do for a whole organization in one request.
  user_id uuid UNIQUE REFERENCES users ON DELETE CASCADE,
  display_name text COLLATE natural_order NOT NULL,
  role text NOT NULL CHECK (role IN ('admin', 'driver')),
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX members_display_name_index ON members (org_id, display_name, id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  refresh_token_hash text NOT NULL UNIQUE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_member_index ON sessions (member_id);

-- The refresh tokens of deleted accounts, with no reference to a member or an organization.
CREATE TABLE deleted_account_tokens (
  refresh_token_hash text PRIMARY KEY,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE invite_codes (
  code text PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  role text NOT NULL CHECK (role IN ('admin', 'driver')),
  expires_at timestamptz(3) NOT NULL,
  -- CASCADE, because SET NULL would make a deleted member's code usable again.
  used_by uuid REFERENCES members ON DELETE CASCADE
);
CREATE INDEX invite_codes_expires_at_index ON invite_codes (org_id, expires_at, code);
CREATE INDEX invite_codes_used_by_index ON invite_codes (used_by);

CREATE TABLE reset_codes (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

-- The column layout that rate-limiter-flexible's PostgreSQL store requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
