CREATE TABLE threads (
    id uuid PRIMARY KEY,
    author_id uuid NOT NULL REFERENCES users,
    subject text NOT NULL
);

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES threads,
    from_id uuid NOT NULL REFERENCES users,
    body text NOT NULL,
    sent_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX messages_by_thread ON messages (thread_id, sent_at, id);

CREATE TABLE message_recipients (
    message_id uuid NOT NULL REFERENCES messages,
    user_id uuid NOT NULL REFERENCES users,
    read_at timestamptz,
    PRIMARY KEY (message_id, user_id)
);

CREATE INDEX message_recipients_by_user ON message_recipients (user_id, read_at);
