CREATE TABLE institutions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Stored trimmed and in lower case, like users.username.
    code text NOT NULL UNIQUE,
    name text NOT NULL
);

CREATE TABLE programs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    institution_id uuid NOT NULL REFERENCES institutions,
    name text NOT NULL,
    time_zone text NOT NULL,
    UNIQUE (institution_id, name)
);

CREATE TYPE user_role AS ENUM ('trainee', 'faculty', 'nurse', 'staff', 'admin');

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    institution_id uuid NOT NULL REFERENCES institutions,
    program_id uuid NOT NULL REFERENCES programs,
    username text NOT NULL,
    display_name text NOT NULL,
    email text,
    roles user_role[] NOT NULL CHECK (cardinality(roles) > 0),
    pgy_level integer,
    is_active boolean NOT NULL DEFAULT true,
    password_hash text,
    -- When the user first set a password.
    activated_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (institution_id, username)
);

CREATE INDEX users_by_program ON users (program_id, display_name, id);
CREATE INDEX users_by_institution ON users (institution_id, display_name, id);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE refresh_tokens (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    predecessor_hash bytea
);

CREATE INDEX refresh_tokens_by_session ON refresh_tokens (session_id);

CREATE TABLE setup_codes (
    user_id uuid PRIMARY KEY REFERENCES users,
    code_hash bytea NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);

CREATE TABLE throttle_counters (
    -- A hash, because people type passwords into the username field.
    key_hash bytea PRIMARY KEY,
    failure_count integer NOT NULL,
    blocked_until timestamptz,
    expires_at timestamptz NOT NULL
);
