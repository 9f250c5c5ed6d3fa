CREATE TYPE document_kind AS ENUM ('portfolio', 'handout', 'attachment');

CREATE TABLE documents (
    -- Also the file's name in DOCUMENTS_DIRECTORY.
    id uuid PRIMARY KEY,
    program_id uuid NOT NULL REFERENCES programs,
    kind document_kind NOT NULL,
    owner_id uuid REFERENCES users CHECK ((owner_id IS NOT NULL) = (kind = 'portfolio')),
    conference_id uuid REFERENCES conferences CHECK ((conference_id IS NOT NULL) = (kind = 'handout')),
    -- Null from an attachment's upload until its material is saved.
    learning_material_id uuid REFERENCES learning_materials
        CHECK (learning_material_id IS NULL OR kind = 'attachment'),
    name text NOT NULL,
    mime_type text NOT NULL,
    byte_count bigint NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX documents_by_owner ON documents (owner_id, created_at, id);
CREATE INDEX documents_by_conference ON documents (conference_id, created_at, id);
CREATE INDEX documents_by_learning_material ON documents (learning_material_id);
CREATE INDEX documents_unattached ON documents (created_at)
    WHERE kind = 'attachment' AND learning_material_id IS NULL;
