CREATE TYPE task_type AS ENUM (
    'evaluation', 'signature', 'quiz', 'learning', 'procedure', 'patient_log'
);

-- Everything that a user has to do or has done. person_id is the other person involved.
CREATE VIEW tasks (
    id, user_id, type, title, person_id, due_at, is_open, completed_at,
    is_waiting, evaluation_status, revision, question_set_id
) AS
SELECT id, evaluator_id, 'evaluation'::task_type, title, nullif(subject_id, evaluator_id), due_at,
       status IN ('assigned', 'draft', 'returned'), submitted_at,
       false, status, revision, question_set_id
FROM evaluations
WHERE status NOT IN ('declined', 'voided')

UNION ALL
SELECT id, subject_id, 'signature', title, evaluator_id, submitted_at + interval '7 days',
       status = 'submitted', signed_at,
       false, status, revision, question_set_id
FROM evaluations
WHERE requires_subject_signature AND status IN ('submitted', 'signed', 'acknowledged')

UNION ALL
SELECT id, user_id, 'quiz', title, NULL, due_at,
       submitted_at IS NULL, submitted_at,
       false, NULL, NULL, question_set_id
FROM quiz_attempts

UNION ALL
SELECT assignment.id, assignment.user_id, 'learning', material.title, NULL, material.due_at,
       assignment.completed_at IS NULL, assignment.completed_at,
       false, NULL, NULL, NULL
FROM learning_assignments AS assignment
JOIN learning_materials AS material ON material.id = assignment.material_id

UNION ALL
SELECT log.id, log.supervisor_id, 'procedure', procedure_types.name, log.user_id,
       log.created_at + interval '14 days', log.status = 'pending', log.reviewed_at,
       false, NULL, log.revision, NULL
FROM procedure_logs AS log
JOIN procedure_types ON procedure_types.id = log.procedure_type_id
WHERE NOT log.is_imported

-- The user's own logs, which wait for someone else.
UNION ALL
SELECT log.id, log.user_id, 'procedure', procedure_types.name, log.supervisor_id,
       log.created_at + interval '14 days', true, NULL,
       true, NULL, log.revision, NULL
FROM procedure_logs AS log
JOIN procedure_types ON procedure_types.id = log.procedure_type_id
WHERE log.status = 'pending'

UNION ALL
SELECT id, supervisor_id, 'patient_log', 'Patient log', user_id,
       created_at + interval '14 days', status = 'pending', reviewed_at,
       false, NULL, revision, NULL
FROM patient_logs;
