CREATE INDEX cme_evaluations_by_evaluator ON evaluations (evaluator_id, conference_id)
    WHERE conference_id IS NOT NULL AND status <> 'voided';

-- A summary finds withdrawn batches from their evaluations.
DROP INDEX pooled_answers_by_batch;
