-- The latest revision of every synced record. A row outlives its record as the tombstone.
CREATE TABLE sync_revisions (
    record_id uuid NOT NULL,
    resource text NOT NULL,
    user_id uuid NOT NULL,
    revision integer NOT NULL,
    PRIMARY KEY (record_id, resource)
);

-- The outcome of every write, so that a repeated write_id gets the same answer.
CREATE TABLE sync_writes (
    user_id uuid NOT NULL,
    write_id uuid NOT NULL,
    record_id uuid NOT NULL,
    -- The error body of a refused write; NULL for an applied one.
    refusal jsonb,
    PRIMARY KEY (user_id, write_id)
);
