CREATE TYPE evaluation_status AS ENUM (
    'assigned', 'draft', 'returned', 'submitted', 'signed', 'acknowledged', 'declined', 'voided'
);

-- Who caused the evaluation: an administrator, its subject, its evaluator, or a check-in.
CREATE TYPE evaluation_origin AS ENUM ('assignment', 'request', 'evaluator', 'attendance');

CREATE TABLE evaluations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    program_id uuid NOT NULL REFERENCES programs,
    -- NULL for a self-assessment that a trainee started unassigned.
    template_id uuid REFERENCES templates,
    -- The next five are fixed at assignment.
    title text NOT NULL,
    kind template_kind NOT NULL CHECK (kind <> 'quiz'),
    question_set_id uuid NOT NULL REFERENCES question_sets,
    requires_subject_signature boolean NOT NULL,
    is_anonymous boolean NOT NULL,
    origin evaluation_origin NOT NULL,
    evaluator_id uuid NOT NULL REFERENCES users,
    subject_id uuid REFERENCES users,
    -- The conference whose attendance assigned this CME evaluation.
    conference_id uuid REFERENCES conferences,
    status evaluation_status NOT NULL DEFAULT 'assigned',
    revision integer NOT NULL DEFAULT 0,
    -- Answers by question id. An unanswered question has no key.
    answers jsonb NOT NULL DEFAULT '{}',
    due_at timestamptz NOT NULL,
    observed_on date NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    submitted_at timestamptz,
    signed_at timestamptz,
    signature_comment text,
    acknowledged_at timestamptz,
    acknowledged_by uuid REFERENCES users,
    review_comment text,
    flag_comment text,
    decline_reason text,
    void_reason text,
    CHECK (NOT (is_anonymous AND requires_subject_signature))
);

CREATE INDEX evaluations_by_evaluator ON evaluations (evaluator_id, status);
CREATE INDEX evaluations_by_subject ON evaluations (subject_id, status);
CREATE INDEX evaluations_by_program ON evaluations (program_id, status);
CREATE INDEX evaluations_by_observation ON evaluations (program_id, observed_on, id);
CREATE INDEX flagged_evaluations ON evaluations (program_id) WHERE flag_comment IS NOT NULL;

CREATE UNIQUE INDEX evaluations_by_assignment
    ON evaluations (evaluator_id, template_id, subject_id, due_at, observed_on) NULLS NOT DISTINCT
    WHERE origin = 'assignment' AND status <> 'voided';
CREATE UNIQUE INDEX evaluations_by_attendance
    ON evaluations (conference_id, evaluator_id)
    WHERE conference_id IS NOT NULL AND status <> 'voided';

-- The answers that the subject of an anonymous evaluation sees, as they were when its batch formed.
-- Rows never change, so no later edit of one evaluation shows as a difference in the summary.
CREATE TABLE pooled_answers (
    evaluation_id uuid PRIMARY KEY REFERENCES evaluations,
    batch_id uuid NOT NULL,
    answers jsonb NOT NULL
);

CREATE INDEX pooled_answers_by_batch ON pooled_answers (batch_id);

-- Every question set that a template has offered on demand. A phone that was offline can still
-- send answers to one of them after the template has changed.
CREATE TABLE on_demand_question_sets (
    template_id uuid NOT NULL REFERENCES templates,
    question_set_id uuid NOT NULL REFERENCES question_sets,
    PRIMARY KEY (template_id, question_set_id)
);

CREATE VIEW on_demand_templates AS
SELECT id, program_id, name, kind, competency, question_set_id
FROM templates
WHERE is_on_demand AND NOT is_archived AND kind IN ('evaluation', 'focused');

CREATE FUNCTION record_on_demand_question_set() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO on_demand_question_sets (template_id, question_set_id)
    SELECT id, question_set_id
    FROM on_demand_templates
    WHERE id = NEW.id
    ON CONFLICT (template_id, question_set_id) DO NOTHING;
    RETURN NULL;
END;
$$;

CREATE TRIGGER templates_record_on_demand_question_set
    AFTER INSERT OR UPDATE ON templates
    FOR EACH ROW EXECUTE FUNCTION record_on_demand_question_set();
