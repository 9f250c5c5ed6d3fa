-- Each index gives a list its order, or covers a count, so that a read does not grow with history.

DROP INDEX evaluations_by_program;
CREATE INDEX evaluations_by_recency
    ON evaluations (program_id, status, (coalesce(submitted_at, created_at)), id)
    INCLUDE (submitted_at, created_at, subject_id, requires_subject_signature);
CREATE INDEX evaluations_by_submission ON evaluations (evaluator_id, submitted_at, id)
    INCLUDE (subject_id, is_anonymous, created_at);
CREATE INDEX evaluations_by_subject_period ON evaluations (subject_id, is_anonymous, observed_on);

CREATE INDEX procedure_logs_by_review ON procedure_logs (supervisor_id, reviewed_at, id)
    INCLUDE (user_id, created_at)
    WHERE supervisor_id IS NOT NULL AND NOT is_imported;
CREATE INDEX patient_logs_by_review ON patient_logs (supervisor_id, reviewed_at, id)
    WHERE supervisor_id IS NOT NULL AND status <> 'pending';
CREATE INDEX quiz_attempts_by_submission ON quiz_attempts (user_id, submitted_at, id);

CREATE INDEX schedule_entries_by_start ON schedule_entries (program_id, start_at, id, end_at);

CREATE INDEX unreviewed_violations ON violations (user_id) WHERE reviewed_at IS NULL;
CREATE INDEX learning_assignments_by_completion ON learning_assignments (material_id, completed_at)
    INCLUDE (user_id);
