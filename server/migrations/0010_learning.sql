CREATE TABLE learning_materials (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    program_id uuid NOT NULL REFERENCES programs,
    title text NOT NULL,
    body text NOT NULL,
    due_at timestamptz NOT NULL,
    revision integer NOT NULL DEFAULT 1
);

CREATE INDEX learning_materials_by_program ON learning_materials (program_id, due_at, id);

CREATE TABLE learning_assignments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    material_id uuid NOT NULL REFERENCES learning_materials,
    user_id uuid NOT NULL REFERENCES users,
    note text,
    completed_at timestamptz,
    UNIQUE (material_id, user_id)
);

CREATE INDEX learning_assignments_by_user ON learning_assignments (user_id);
