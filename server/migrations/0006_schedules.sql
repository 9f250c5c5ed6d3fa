CREATE TABLE rotations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    program_id uuid NOT NULL REFERENCES programs,
    name text NOT NULL
);

CREATE UNIQUE INDEX rotations_by_name ON rotations (program_id, lower(name));

CREATE TYPE schedule_kind AS ENUM ('rotation', 'clinic', 'call', 'conference');

-- Conferences are not stored here: they are on the schedule of everyone in their program.
CREATE TABLE schedule_entries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    program_id uuid NOT NULL REFERENCES programs,
    user_id uuid NOT NULL REFERENCES users,
    kind schedule_kind NOT NULL CHECK (kind <> 'conference'),
    title text NOT NULL,
    -- For a rotation, the program-zone midnights around start_date and end_date.
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL CHECK (end_at > start_at),
    -- The next three are set for rotations only. end_date is inclusive.
    rotation_id uuid REFERENCES rotations,
    start_date date,
    end_date date,
    location text,
    is_imported boolean NOT NULL DEFAULT false,
    CHECK (num_nonnulls(rotation_id, start_date, end_date) = CASE kind WHEN 'rotation' THEN 3 ELSE 0 END),
    CONSTRAINT schedule_entries_are_distinct UNIQUE (user_id, end_at, start_at, kind, title, program_id)
);

CREATE INDEX schedule_entries_by_program ON schedule_entries (program_id, end_at);
CREATE INDEX schedule_entries_by_rotation ON schedule_entries (rotation_id, end_date)
    WHERE rotation_id IS NOT NULL;

-- A user has a row while their feed is on.
CREATE TABLE calendar_feeds (
    user_id uuid PRIMARY KEY REFERENCES users,
    -- Not hashed: the owner can read the address again, and it opens only their schedule.
    token text NOT NULL UNIQUE
);
