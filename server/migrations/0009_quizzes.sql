-- One row is both the assignment and its single attempt.
CREATE TABLE quiz_attempts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    program_id uuid NOT NULL REFERENCES programs,
    template_id uuid NOT NULL REFERENCES templates,
    title text NOT NULL,
    question_set_id uuid NOT NULL REFERENCES question_sets,
    user_id uuid NOT NULL REFERENCES users,
    due_at timestamptz NOT NULL,
    answers jsonb NOT NULL DEFAULT '{}',
    -- Percentage of correct answers, from 0 to 100.
    score double precision,
    submitted_at timestamptz,
    UNIQUE (user_id, template_id, due_at)
);

CREATE INDEX quiz_attempts_by_program ON quiz_attempts (program_id, template_id, due_at);
