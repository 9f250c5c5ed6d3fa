CREATE TABLE conferences (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    institution_id uuid NOT NULL REFERENCES institutions,
    program_id uuid NOT NULL REFERENCES programs,
    -- Shared by the conferences of one weekly repeat.
    series_id uuid,
    title text NOT NULL,
    topic text,
    speaker text,
    location text NOT NULL,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL CHECK (end_at > start_at),
    code text NOT NULL,
    qr_token text NOT NULL,
    cme_template_id uuid REFERENCES templates,
    cme_credit_hours double precision,
    is_cancelled boolean NOT NULL DEFAULT false,
    UNIQUE (institution_id, code)
);

CREATE INDEX conferences_by_program ON conferences (program_id, start_at, id);

CREATE TYPE attendance_method AS ENUM ('qr', 'code', 'admin');

CREATE TABLE attendance (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    conference_id uuid NOT NULL REFERENCES conferences,
    user_id uuid NOT NULL REFERENCES users,
    recorded_by uuid NOT NULL REFERENCES users,
    method attendance_method NOT NULL,
    recorded_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (conference_id, user_id)
);

CREATE INDEX attendance_by_user ON attendance (user_id, recorded_at, id);
