CREATE TABLE threads (
    id uuid PRIMARY KEY,
    author_id uuid NOT NULL REFERENCES users,
    subject text NOT NULL,
    -- In the order of their names. The author is not among them.
    recipient_ids uuid[] NOT NULL
);

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES threads,
    from_id uuid NOT NULL REFERENCES users,
    -- NULL for a message from the thread's author to all of its recipients.
    to_id uuid REFERENCES users,
    body text NOT NULL,
    -- Read under the thread's lock, so that a thread's messages commit in this order.
    sent_at timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE INDEX messages_by_thread ON messages (thread_id, sent_at, id);

CREATE TABLE message_recipients (
    message_id uuid NOT NULL REFERENCES messages,
    user_id uuid NOT NULL REFERENCES users,
    read_at timestamptz,
    PRIMARY KEY (message_id, user_id)
);

CREATE INDEX message_recipients_by_user ON message_recipients (user_id, read_at);

-- The newest message of a thread that each participant can read.
CREATE TABLE inbox_entries (
    thread_id uuid NOT NULL REFERENCES threads,
    user_id uuid NOT NULL REFERENCES users,
    last_message_id uuid NOT NULL REFERENCES messages,
    last_sent_at timestamptz NOT NULL,
    PRIMARY KEY (thread_id, user_id)
);

CREATE INDEX inbox_entries_by_user ON inbox_entries (user_id, last_sent_at, thread_id);
