//! API tests. Each one starts the real server on a database of its own.
#![allow(clippy::unwrap_used)]

mod access_coverage;
mod auth;
mod conferences;
mod documents;
mod duty_hours;
mod evaluations;
mod exports;
mod imports;
mod learning;
mod live;
mod logs;
mod mail;
mod messages;
mod milestones;
mod notifications;
mod platform;
mod quizzes;
mod schedules;
mod summaries;
mod support;
mod tasks;
mod templates;
mod users;
