-- The server compares members with conferences itself, which is faster than joining every pair.
DROP VIEW expected_attendance;
