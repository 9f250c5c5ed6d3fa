//! Each program's reminders and digests, in the morning of its time zone.

use chrono::{DateTime, Days, NaiveTime, Utc};
use chrono_tz::Tz;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::config::Config;
use crate::database::{Database, Pool, Transaction};
use crate::mail::queue_digests;
use crate::notifications::insert_notifications;
use crate::notifications::open_tasks::list_open_tasks;
use crate::notifications::reminders::{ADVANCE_NOTICE_DAYS, build_reminders, is_reminder_due};
use crate::time_zones::{get_local_date, parse_stored_time_zone, resolve_local_time};

const RUN_TIME: NaiveTime = NaiveTime::from_hms_opt(7, 0, 0).expect("07:00 is a valid time");

struct DueRun {
    program_id: Uuid,
    time_zone: String,
    last_run_at: DateTime<Utc>,
    user_ids: Vec<Uuid>,
}

/// Does every run that is due at `now`, however late. A run commits whole or not at all.
pub async fn run_due_programs(
    database: &Database,
    config: &Config,
    now: DateTime<Utc>,
) -> anyhow::Result<()> {
    schedule_new_programs(&database.pool, now).await?;

    loop {
        let mut transaction = database.begin().await?;
        let Some(run) = claim_due_run(&mut transaction, now).await? else {
            return Ok(transaction.rollback().await?);
        };
        run_program(&mut transaction, config, &run, now).await?;
        transaction.commit().await?;
    }
}

async fn run_program(
    transaction: &mut Transaction,
    config: &Config,
    run: &DueRun,
    now: DateTime<Utc>,
) -> anyhow::Result<()> {
    let time_zone = parse_stored_time_zone(&run.time_zone)?;
    let elapsed_day_count =
        (get_local_date(now, time_zone) - get_local_date(run.last_run_at, time_zone)).num_days();

    let mut due_tasks = list_open_tasks(transaction, &run.user_ids, now, time_zone).await?;
    due_tasks.retain(|task| task.days_until_due <= ADVANCE_NOTICE_DAYS);
    let reminders = build_reminders(
        due_tasks.iter().filter(|task| is_reminder_due(task.days_until_due, elapsed_day_count)),
    );

    queue_digests(transaction, config, &run.user_ids, &due_tasks, run.last_run_at).await?;
    insert_notifications(transaction, reminders).await?;

    sqlx::query!(
        "UPDATE daily_runs
         SET last_run_at = $2, next_run_at = $3
         WHERE program_id = $1",
        run.program_id,
        now,
        get_next_run_time(now, time_zone)
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

async fn schedule_new_programs(pool: &Pool, now: DateTime<Utc>) -> anyhow::Result<()> {
    let programs = sqlx::query!(
        "SELECT id, time_zone
         FROM programs
         WHERE NOT EXISTS (SELECT FROM daily_runs WHERE program_id = programs.id)"
    )
    .fetch_all(pool)
    .await?;

    for program in programs {
        let next_run_at = get_next_run_time(now, parse_stored_time_zone(&program.time_zone)?);
        sqlx::query!(
            "INSERT INTO daily_runs (program_id, last_run_at, next_run_at)
             VALUES ($1, $2, $3)
             ON CONFLICT (program_id) DO NOTHING",
            program.id,
            now,
            next_run_at
        )
        .execute(pool)
        .await?;
    }
    Ok(())
}

async fn claim_due_run(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<DueRun>> {
    sqlx::query_as!(
        DueRun,
        r#"SELECT run.program_id, programs.time_zone, run.last_run_at,
                  ARRAY(SELECT id FROM users WHERE program_id = run.program_id AND is_active)
                      AS "user_ids!"
           FROM daily_runs AS run
           JOIN programs ON programs.id = run.program_id
           WHERE run.next_run_at <= $1
           LIMIT 1
           FOR UPDATE OF run SKIP LOCKED"#,
        now
    )
    .fetch_optional(connection)
    .await
}

/// Returns the morning of the next local date, so that no date has two runs.
fn get_next_run_time(now: DateTime<Utc>, time_zone: Tz) -> DateTime<Utc> {
    let next_date = get_local_date(now, time_zone) + Days::new(1);
    resolve_local_time(next_date.and_time(RUN_TIME), time_zone)
}

#[cfg(test)]
mod tests {
    use chrono_tz::America::New_York;
    use chrono_tz::Asia::Tokyo;

    use super::*;

    #[test]
    fn schedules_the_next_run_in_the_morning_of_the_time_zone() {
        let next_run_at = get_next_run_time("2027-01-08T22:00:00Z".parse().unwrap(), Tokyo);

        assert_eq!(next_run_at.to_rfc3339(), "2027-01-09T22:00:00+00:00");
    }

    #[test]
    fn keeps_the_local_run_time_across_a_clock_change() {
        let next_run_at = get_next_run_time("2027-03-13T12:00:00Z".parse().unwrap(), New_York);

        assert_eq!(next_run_at.to_rfc3339(), "2027-03-14T11:00:00+00:00");
    }
}
