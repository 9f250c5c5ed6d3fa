CREATE TYPE notification_category AS ENUM (
    'evaluations', 'cme', 'procedures', 'patient_logs', 'messages', 'pd_inbox', 'learning'
);

-- Every category is on unless it has a row here.
CREATE TABLE muted_notification_categories (
    user_id uuid NOT NULL REFERENCES users,
    category notification_category NOT NULL,
    PRIMARY KEY (user_id, category)
);

CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    category notification_category NOT NULL,
    kind text NOT NULL,
    record_id uuid NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    read_at timestamptz
);

CREATE INDEX notifications_by_user ON notifications (user_id, created_at, id);
CREATE INDEX unread_notifications ON notifications (user_id) WHERE read_at IS NULL;

-- Tied to the session, so that a token is removed when its user signs out.
CREATE TABLE device_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    token text NOT NULL
);

CREATE INDEX device_tokens_by_token ON device_tokens (token);
