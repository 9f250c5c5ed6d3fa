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
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (institution_id, code)
);

CREATE INDEX conferences_by_program ON conferences (program_id, start_at, id);
CREATE INDEX conferences_by_time_range ON conferences (program_id, end_at, start_at);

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

CREATE INDEX attendance_by_user ON attendance (user_id, recorded_at, id) INCLUDE (conference_id);

-- The denominator of attendance rates: each member of the program who attended a conference, or
-- who is active and had an account when it was held or entered.
CREATE VIEW expected_attendance AS
SELECT conferences.id AS conference_id, conferences.start_at, users.id AS user_id,
       'trainee' = ANY(users.roles) AS is_trainee, attendance.id IS NOT NULL AS is_attended
FROM conferences
JOIN users ON users.program_id = conferences.program_id
LEFT JOIN attendance ON attendance.conference_id = conferences.id AND attendance.user_id = users.id
WHERE NOT conferences.is_cancelled
  AND (attendance.id IS NOT NULL
       OR (users.is_active AND users.created_at <= greatest(conferences.end_at, conferences.created_at)));
