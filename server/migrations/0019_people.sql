-- Drops case and accents, so that a search for "munoz" finds "Muñoz".
CREATE FUNCTION fold_search_text(value text) RETURNS text LANGUAGE sql IMMUTABLE
    RETURN lower(regexp_replace(normalize(value, NFD), '[\u0300-\u036f]', '', 'g'));

ALTER TABLE users ADD COLUMN graduated_at timestamptz;

CREATE TABLE academic_year_advances (
    -- Chosen by the client, so that a repeated request finds its first result.
    id uuid NOT NULL,
    program_id uuid NOT NULL REFERENCES programs,
    advanced_count integer NOT NULL,
    held_count integer NOT NULL,
    graduated_count integer NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (program_id, id)
);
