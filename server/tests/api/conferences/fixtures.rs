use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestResponse, TestUser, merge_json, parse_id};

pub const CONFERENCES_PATH: &str = "/admin/conferences";

pub struct TestConference {
    pub id: Uuid,
    pub code: String,
    pub qr_token: String,
}

impl TestConference {
    pub fn get_path(&self) -> String {
        format!("/conferences/{}", self.id)
    }

    pub fn get_admin_path(&self, suffix: &str) -> String {
        format!("{CONFERENCES_PATH}/{}{suffix}", self.id)
    }

    pub fn build_scan_body(&self) -> Value {
        json!({ "sessionId": self.id, "qrToken": self.qr_token })
    }

    pub async fn scan_code(&self, user: &TestUser) -> TestResponse {
        user.post("/attendance", self.build_scan_body()).await
    }

    pub async fn record_attendance(&self, app: &TestApp, users: &[&TestUser]) -> TestResponse {
        let user_ids: Vec<_> = users.iter().map(|user| user.id).collect();
        app.admin.post(&self.get_admin_path("/attendance"), json!({ "userIds": user_ids })).await
    }

    pub async fn remove_attendance(&self, app: &TestApp, user: &TestUser) -> TestResponse {
        app.admin.delete(&self.get_admin_path(&format!("/attendance/{}", user.id))).await
    }

    pub async fn update(&self, app: &TestApp, overrides: Value) -> TestResponse {
        app.admin.put(&self.get_admin_path(""), build_conference_body(overrides)).await
    }

    pub async fn cancel(&self, app: &TestApp) {
        app.admin.post(&self.get_admin_path("/cancel"), json!({})).await.expect_success();
    }
}

/// The times of a one-hour conference that starts `minutes_from_now`.
pub fn build_times(minutes_from_now: i64) -> Value {
    let start = Utc::now() + TimeDelta::minutes(minutes_from_now);
    json!({ "start": start, "end": start + TimeDelta::hours(1) })
}

/// A conference that starts in 10 minutes, with `overrides` applied.
pub fn build_conference_body(overrides: Value) -> Value {
    let defaults = json!({ "title": "Grand Rounds", "location": "Auditorium B" });
    merge_json(merge_json(defaults, build_times(10)), overrides)
}

pub async fn create_conference(app: &TestApp, overrides: Value) -> TestConference {
    let conference =
        app.admin.post(CONFERENCES_PATH, build_conference_body(overrides)).await.expect_success();
    TestConference {
        id: parse_id(&conference),
        code: conference["code"].as_str().unwrap().to_owned(),
        qr_token: conference["qrToken"].as_str().unwrap().to_owned(),
    }
}
