use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestUser, merge_json, parse_id};

pub const ENTRIES_PATH: &str = "/admin/schedule-entries";

/// A call of `app.trainee` from 19:00 on 2026-03-02 to 07:00 the next day, New York time.
pub fn build_call_body(app: &TestApp, overrides: Value) -> Value {
    let defaults = json!({
        "userIds": [app.trainee.id],
        "kind": "call",
        "title": "Night call",
        "start": "2026-03-02T19:00:00-05:00",
        "end": "2026-03-03T07:00:00-05:00",
    });
    merge_json(defaults, overrides)
}

pub async fn create_call(app: &TestApp, overrides: Value) -> Value {
    app.admin.post(ENTRIES_PATH, build_call_body(app, overrides)).await.expect_items().remove(0)
}

pub fn get_entry_path(entry: &Value) -> String {
    format!("{ENTRIES_PATH}/{}", parse_id(entry))
}

pub async fn create_rotation(admin: &TestUser, name: &str) -> Uuid {
    parse_id(&admin.post("/admin/rotations", json!({ "name": name })).await.expect_success())
}

/// Four weeks of `app.trainee` that span the clock change of 2026-03-08.
pub fn build_rotation_entry_body(app: &TestApp, rotation_id: Uuid) -> Value {
    json!({
        "userIds": [app.trainee.id],
        "kind": "rotation",
        "rotationId": rotation_id,
        "startDate": "2026-03-02",
        "endDate": "2026-03-29",
    })
}

pub async fn list_schedule(user: &TestUser) -> Vec<Value> {
    user.get("/schedule-entries").await.expect_items()
}

/// Turns the feed of `app.trainee` on and returns its path.
pub async fn create_feed_path(app: &TestApp) -> String {
    let feed = app.trainee.post("/calendar-feed", json!({})).await.expect_success();
    feed["url"].as_str().unwrap().strip_prefix(&app.base_url).unwrap().to_owned()
}
