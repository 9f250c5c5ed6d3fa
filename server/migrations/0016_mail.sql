-- In the order of sending.
CREATE TYPE mail_kind AS ENUM ('setup_code', 'reminder', 'digest');

-- A row is deleted once it is sent, because its body can hold a setup code.
CREATE TABLE mail_outbox (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    kind mail_kind NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL,
    UNIQUE (user_id, kind)
);

CREATE INDEX mail_outbox_by_priority ON mail_outbox (kind, next_attempt_at);

-- Limits how often Forgot password mails one user.
CREATE TABLE password_reset_requests (
    user_id uuid PRIMARY KEY REFERENCES users,
    request_count integer NOT NULL DEFAULT 1,
    requested_at timestamptz NOT NULL DEFAULT now()
);
