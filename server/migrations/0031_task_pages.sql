DROP VIEW tasks;

-- Everything that a user has to do or has done. A row that is neither open nor completed is no task.
--
-- PostgreSQL reads a branch in index order, and stops at the end of a page, only if the branch has
-- no WHERE and no JOIN. Each such branch needs an index on its (user_id, completed_at, id).
CREATE VIEW tasks AS
SELECT task.*,
       (SELECT display_name FROM users WHERE id = person_id) AS person_name,
       (SELECT question_count FROM question_sets WHERE id = question_set_id) AS question_count
FROM (
    SELECT id, evaluator_id, 'evaluation'::task_type, title, nullif(subject_id, evaluator_id), due_at,
           status IN ('assigned', 'draft', 'returned'),
           status IN ('submitted', 'signed', 'acknowledged'), submitted_at,
           false, status, revision, question_set_id
    FROM evaluations

    UNION ALL
    SELECT id, subject_id, 'signature', title, evaluator_id, submitted_at + interval '7 days',
           status = 'submitted', status IN ('signed', 'acknowledged'), signed_at,
           false, status, revision, question_set_id
    FROM evaluations
    WHERE requires_subject_signature

    UNION ALL
    SELECT id, user_id, 'quiz', title, NULL, due_at,
           submitted_at IS NULL, submitted_at IS NOT NULL, submitted_at,
           false, NULL, NULL, question_set_id
    FROM quiz_attempts

    UNION ALL
    SELECT assignment.id, user_id, 'learning', title, NULL, due_at,
           completed_at IS NULL, completed_at IS NOT NULL, completed_at,
           false, NULL, NULL, NULL
    FROM learning_assignments AS assignment
    JOIN learning_materials ON learning_materials.id = material_id

    UNION ALL
    SELECT id, supervisor_id, 'procedure',
           (SELECT name FROM procedure_types WHERE id = procedure_type_id),
           user_id, created_at + interval '14 days',
           status = 'pending' AND NOT is_imported, status <> 'pending' AND NOT is_imported, reviewed_at,
           false, NULL, revision, NULL
    FROM procedure_logs

    -- The user's own logs, which wait for someone else.
    UNION ALL
    SELECT log.id, user_id, 'procedure', name, supervisor_id, created_at + interval '14 days',
           true, false, NULL,
           true, NULL, revision, NULL
    FROM procedure_logs AS log
    JOIN procedure_types ON procedure_types.id = procedure_type_id
    WHERE status = 'pending'

    UNION ALL
    SELECT id, supervisor_id, 'patient_log', 'Patient log', user_id, created_at + interval '14 days',
           status = 'pending', status <> 'pending', reviewed_at,
           false, NULL, revision, NULL
    FROM patient_logs
) AS task (
    id, user_id, type, title, person_id, due_at,
    is_open, is_completed, completed_at,
    is_waiting, evaluation_status, revision, question_set_id
);
