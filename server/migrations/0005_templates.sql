CREATE TABLE subcompetencies (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    program_id uuid NOT NULL REFERENCES programs,
    code text NOT NULL,
    title text NOT NULL,
    competency text NOT NULL,
    -- Empty, or one description for each of levels 1 to 5.
    level_descriptions text[] NOT NULL DEFAULT '{}',
    is_archived boolean NOT NULL DEFAULT false,
    -- Subcompetencies are shown in the order in which the program entered them.
    sort_order bigint NOT NULL GENERATED ALWAYS AS IDENTITY
);

CREATE UNIQUE INDEX subcompetencies_by_code ON subcompetencies (program_id, lower(code));

-- Never updated: editing a template adds a set, so assignments keep the questions they were given.
CREATE TABLE question_sets (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    questions jsonb NOT NULL,
    question_count integer NOT NULL GENERATED ALWAYS AS (jsonb_array_length(questions)) STORED
);

CREATE TYPE template_kind AS ENUM ('evaluation', 'self', 'cme', 'focused', 'quiz');

CREATE TABLE templates (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    program_id uuid NOT NULL REFERENCES programs,
    name text NOT NULL,
    kind template_kind NOT NULL,
    competency text,
    question_set_id uuid NOT NULL REFERENCES question_sets,
    requires_subject_signature boolean NOT NULL,
    is_anonymous boolean NOT NULL,
    is_on_demand boolean NOT NULL,
    is_archived boolean NOT NULL DEFAULT false,
    revision integer NOT NULL DEFAULT 1
);

CREATE INDEX templates_by_program ON templates (program_id, name, id);
