use std::time::Duration;

use sqlx::AssertSqlSafe;
use tokio::time::{sleep, timeout};

use super::TestApp;

const POLL_INTERVAL: Duration = Duration::from_millis(20);
const POLL_TIMEOUT: Duration = Duration::from_secs(60);

/// Repeats `query`, which selects one boolean, until its result is true.
pub async fn wait_until_true(app: &TestApp, query: &str) {
    let run_query = || sqlx::query_scalar::<_, bool>(AssertSqlSafe(query)).fetch_one(&app.pool);
    let polling = async {
        while !run_query().await.unwrap() {
            sleep(POLL_INTERVAL).await;
        }
    };
    timeout(POLL_TIMEOUT, polling).await.expect(query);
}
