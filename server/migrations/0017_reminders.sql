-- Each program's morning reminders and digests. The process that locks the row does the run.
CREATE TABLE daily_runs (
    program_id uuid PRIMARY KEY REFERENCES programs,
    last_run_at timestamptz NOT NULL,
    next_run_at timestamptz NOT NULL
);

-- The tasks that an administrator has recently reminded their users of.
CREATE TABLE manual_reminders (
    user_id uuid NOT NULL REFERENCES users,
    record_id uuid NOT NULL,
    -- Until then, the reminder is not repeated.
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, record_id)
);
