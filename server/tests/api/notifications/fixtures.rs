use chrono::{DateTime, Days, Utc};
use chrono_tz::America::New_York;
use precepta_server::changes::spawn_publisher;
use precepta_server::database::Database;
use precepta_server::jobs::daily_runs::run_due_programs;
use precepta_server::time_zones::{get_local_date, resolve_local_time};
use reqwest::Method;
use serde_json::{Value, json};

use crate::evaluations::fixtures::build_assignment_body;
use crate::support::{TestApp, TestRequest, TestUser, merge_json};
use crate::templates::fixtures::create_template;

/// Every category on, with `overrides` applied.
pub fn build_preferences_request(overrides: Value) -> TestRequest {
    let defaults = json!({
        "evaluations": true, "cme": true, "procedures": true, "patientLogs": true,
        "messages": true, "pdInbox": true, "learning": true,
    });
    TestRequest::new(Method::PUT, "/notification-preferences")
        .with_json(merge_json(defaults, overrides))
}

pub async fn save_preferences(user: &TestUser, overrides: Value) {
    user.send(build_preferences_request(overrides)).await.expect_success();
}

pub fn build_device_token_request(token: &str) -> TestRequest {
    TestRequest::new(Method::PUT, "/device-token").with_json(json!({ "token": token }))
}

pub async fn list_reminders(user: &TestUser) -> Vec<Value> {
    let mut notifications = user.get("/notifications").await.expect_items();
    notifications.retain(|notification| notification["kind"].as_str().unwrap().ends_with("_due"));
    notifications
}

/// Runs the daily job at chosen times. Day 0 is the program's date when the clock was started.
pub struct TestClock<'a> {
    app: &'a TestApp,
    started_at: DateTime<Utc>,
}

impl<'a> TestClock<'a> {
    pub async fn start(app: &'a TestApp) -> Self {
        let clock = Self { app, started_at: Utc::now() };
        clock.run_daily_job(0, 0).await;
        clock
    }

    pub async fn run_daily_job(&self, day_index: u64, hour: u32) {
        let pool = self.app.database.create_pool(2);
        let database = Database::new(pool.clone(), spawn_publisher(pool));
        let now = self.get_instant(day_index, hour);
        run_due_programs(&database, &self.app.config, now).await.unwrap();
    }

    /// Assigns an evaluation of `app.trainee` to `app.faculty`, due on the evening of `day_index`.
    pub async fn assign_evaluation(&self, day_index: u64, template_overrides: Value) -> Value {
        let app = self.app;
        let template = create_template(app, template_overrides).await;
        let body = merge_json(
            build_assignment_body(&template, &app.faculty, &app.trainee),
            json!({ "dueAt": self.get_instant(day_index, 23) }),
        );
        app.admin.post("/admin/evaluations", body).await.expect_items().remove(0)
    }

    fn get_instant(&self, day_index: u64, hour: u32) -> DateTime<Utc> {
        let date = get_local_date(self.started_at, New_York) + Days::new(day_index);
        resolve_local_time(date.and_hms_opt(hour, 0, 0).unwrap(), New_York)
    }
}
