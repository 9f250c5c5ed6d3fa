-- Servers cache an institution's names of people and procedure types until this value changes.
ALTER TABLE institutions ADD COLUMN names_changed_at timestamptz NOT NULL DEFAULT now();

CREATE FUNCTION record_name_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE institutions
    SET names_changed_at = now()
    WHERE id = (SELECT institution_id FROM programs WHERE id = NEW.program_id)
      -- An import renames many people in one transaction, and one update covers them all.
      AND names_changed_at <> now();
    RETURN NULL;
END
$$;

CREATE TRIGGER record_name_change AFTER UPDATE OF display_name ON users
    FOR EACH ROW WHEN (OLD.display_name <> NEW.display_name)
    EXECUTE FUNCTION record_name_change();

CREATE TRIGGER record_name_change AFTER UPDATE OF name ON procedure_types
    FOR EACH ROW WHEN (OLD.name <> NEW.name)
    EXECUTE FUNCTION record_name_change();
