//! Scheduled background work.
