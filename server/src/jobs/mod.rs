//! Scheduled background work. Every process runs every job: the scheduler is only a timer, and
//! the work is rows that one process claims.

pub mod cleanup;
pub mod daily_runs;

use std::sync::Arc;

use tokio::sync::Mutex;
use tokio_cron_scheduler::{Job, JobScheduler, JobSchedulerError};

use crate::config::Config;
use crate::database::Database;
use crate::mail::Mailer;

// Second, minute, hour, day of month, month, day of week.
const MAIL_SCHEDULE: &str = "*/2 * * * * *";
const DAILY_RUN_POLL_SCHEDULE: &str = "*/5 * * * * *";
const CLEANUP_SCHEDULE: &str = "0 17 * * * *";

struct JobContext {
    database: Database,
    config: Config,
    mailer: Option<Mailer>,
}

/// Needs no database connection to start. A run that fails is repeated at the next tick.
pub async fn start_scheduler(database: Database, config: &Config) -> anyhow::Result<()> {
    let mailer = Mailer::from_config(config)?;
    let context = Arc::new(JobContext { database, config: config.clone(), mailer });

    let scheduler = JobScheduler::new().await?;
    scheduler.add(build_job("mail", MAIL_SCHEDULE, &context, run_mail_job)?).await?;
    scheduler.add(build_job("daily", DAILY_RUN_POLL_SCHEDULE, &context, run_daily_job)?).await?;
    scheduler.add(build_job("cleanup", CLEANUP_SCHEDULE, &context, run_cleanup_job)?).await?;
    Ok(scheduler.start().await?)
}

async fn run_mail_job(context: Arc<JobContext>) -> anyhow::Result<()> {
    if let Some(mailer) = &context.mailer {
        mailer.send_due_mails(&context.database.pool).await?;
    }
    Ok(())
}

async fn run_daily_job(context: Arc<JobContext>) -> anyhow::Result<()> {
    daily_runs::run_due_programs(&context.database, &context.config, chrono::Utc::now()).await
}

async fn run_cleanup_job(context: Arc<JobContext>) -> anyhow::Result<()> {
    Ok(cleanup::delete_expired_rows(&context.database.pool).await?)
}

/// Builds a job that skips a tick while its previous run is in progress.
fn build_job<Run: Future<Output = anyhow::Result<()>> + Send + 'static>(
    job_name: &'static str,
    schedule: &str,
    context: &Arc<JobContext>,
    run_job: fn(Arc<JobContext>) -> Run,
) -> Result<Job, JobSchedulerError> {
    let context_lock = Arc::new(Mutex::new(context.clone()));

    Job::new_async(schedule, move |_, _| {
        let context_lock = context_lock.clone();
        Box::pin(async move {
            if let Ok(context) = context_lock.try_lock()
                && let Err(error) = run_job(context.clone()).await
            {
                tracing::warn!(job_name, %error, "job failed");
            }
        })
    })
}
