CREATE EXTENSION IF NOT EXISTS btree_gist;

ALTER TABLE programs
    ADD max_weekly_avg integer NOT NULL DEFAULT 80,
    ADD avg_weeks integer NOT NULL DEFAULT 4,
    ADD max_shift_hours integer NOT NULL DEFAULT 28,
    ADD min_rest_hours integer NOT NULL DEFAULT 8,
    ADD days_off_per_7 integer NOT NULL DEFAULT 1,
    ADD min_post_call_rest_hours integer NOT NULL DEFAULT 14,
    ADD call_interval_nights integer NOT NULL DEFAULT 3,
    ADD is_intern_moonlighting_allowed boolean NOT NULL DEFAULT false;

CREATE TYPE shift_type AS ENUM ('regular', 'call', 'moonlighting');

CREATE TABLE duty_entries (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    revision integer NOT NULL,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL CHECK (end_at > start_at),
    shift_type shift_type NOT NULL,
    -- The user's level when the entry was first logged.
    pgy_level integer,
    status verification_status NOT NULL DEFAULT 'pending',
    rejection_reason text,
    reviewed_by uuid REFERENCES users,
    reviewed_at timestamptz,
    CONSTRAINT duty_entries_do_not_overlap
        EXCLUDE USING gist (user_id WITH =, tstzrange(start_at, end_at) WITH &&)
        WHERE (status <> 'rejected')
);

-- Covers the columns that every write reads from the user's whole history.
CREATE INDEX duty_entries_by_user ON duty_entries (user_id, start_at, id)
    INCLUDE (end_at, shift_type, pgy_level, status);
CREATE INDEX pending_duty_entries ON duty_entries (user_id, start_at) WHERE status = 'pending';

CREATE TABLE leave_periods (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    revision integer NOT NULL,
    start_date date NOT NULL,
    -- Inclusive.
    end_date date NOT NULL CHECK (end_date >= start_date)
);

CREATE INDEX leave_periods_by_user ON leave_periods (user_id, start_date, id);

CREATE TYPE duty_rule AS ENUM (
    'weekly_average', 'shift_length', 'short_rest', 'days_off',
    'post_call_rest', 'call_frequency', 'intern_moonlighting'
);

CREATE TABLE violations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    rule duty_rule NOT NULL,
    period_start date NOT NULL,
    -- Inclusive.
    period_end date NOT NULL,
    -- The instants of the window, work period or rest.
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    measured_value double precision NOT NULL,
    limit_value double precision NOT NULL,
    explanation text,
    reviewed_by uuid REFERENCES users,
    reviewed_at timestamptz,
    -- measured_value at the review. A worse value reopens the violation.
    reviewed_value double precision,
    -- A reviewed violation that no longer holds.
    is_resolved boolean NOT NULL DEFAULT false
);

CREATE INDEX violations_by_user ON violations (user_id, period_start, id);

CREATE TABLE dismissed_duty_suggestions (
    schedule_entry_id uuid PRIMARY KEY REFERENCES schedule_entries ON DELETE CASCADE
);
