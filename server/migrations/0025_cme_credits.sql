-- Credit needs both attendance and a submitted evaluation. Until submission it is pending.
CREATE VIEW cme_credits AS
SELECT attendance.user_id, evaluations.id AS evaluation_id, conferences.id AS conference_id,
       conferences.title, conferences.topic, conferences.start_at,
       (conferences.start_at AT TIME ZONE programs.time_zone)::date AS date,
       conferences.cme_credit_hours AS credit_hours,
       evaluations.status IN ('submitted', 'signed', 'acknowledged') AS is_earned
FROM attendance
JOIN conferences ON conferences.id = attendance.conference_id
JOIN programs ON programs.id = conferences.program_id
JOIN evaluations ON evaluations.conference_id = conferences.id
                AND evaluations.evaluator_id = attendance.user_id
WHERE conferences.cme_credit_hours IS NOT NULL AND NOT conferences.is_cancelled
  AND evaluations.status NOT IN ('declined', 'voided');
