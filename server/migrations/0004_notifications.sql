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
