-- A socket authenticates once, so it must be closed when that answer no longer holds. Triggers
-- cover every writer, the command line included. Each payload is a session id.

CREATE FUNCTION notify_ended_session() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('precepta_sessions', OLD.id::text);
    RETURN NULL;
END;
$$;

CREATE TRIGGER sessions_close_sockets
    AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION notify_ended_session();

CREATE FUNCTION notify_changed_access() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('precepta_sessions', id::text) FROM sessions WHERE user_id = NEW.id;
    RETURN NULL;
END;
$$;

CREATE TRIGGER users_close_sockets
    AFTER UPDATE ON users
    FOR EACH ROW
    WHEN ((OLD.roles, OLD.is_active, OLD.program_id) <> (NEW.roles, NEW.is_active, NEW.program_id))
    EXECUTE FUNCTION notify_changed_access();
