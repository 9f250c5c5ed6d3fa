use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestResponse, TestUser, merge_json, parse_id};

pub const FIRST_BODY: &str = "Retreat is on Friday";

pub struct TestThread {
    pub id: Uuid,
}

impl TestThread {
    pub fn get_path(&self, suffix: &str) -> String {
        format!("/threads/{}{suffix}", self.id)
    }

    pub async fn post_reply(&self, sender: &TestUser, overrides: Value) -> TestResponse {
        sender.post(&self.get_path("/messages"), build_reply_body(overrides)).await
    }

    pub async fn send_reply(&self, sender: &TestUser, body: &str) -> Value {
        self.post_reply(sender, json!({ "body": body })).await.expect_success()
    }

    pub async fn list_messages(&self, user: &TestUser) -> Vec<Value> {
        user.get(&self.get_path("/messages")).await.expect_items()
    }

    pub async fn list_bodies(&self, user: &TestUser) -> Vec<Value> {
        self.list_messages(user).await.iter().map(|message| message["body"].clone()).collect()
    }

    pub async fn mark_read(&self, user: &TestUser, last_message: &Value) {
        let body = json!({ "lastMessageId": last_message["id"] });
        user.post(&self.get_path("/read"), body).await.expect_success();
    }

    pub async fn mark_all_read(&self, user: &TestUser) {
        self.mark_read(user, &self.list_messages(user).await[0]).await;
    }
}

pub fn build_reply_body(overrides: Value) -> Value {
    merge_json(json!({ "id": Uuid::new_v4(), "body": "Thanks" }), overrides)
}

pub fn build_thread_body(recipients: &[&TestUser]) -> Value {
    let to_ids: Vec<Uuid> = recipients.iter().map(|user| user.id).collect();
    json!({ "id": Uuid::new_v4(), "subject": "Retreat", "body": FIRST_BODY, "toIds": to_ids })
}

/// Starts a thread from `app.admin` to `app.trainee` and `app.peer`.
pub async fn create_thread(app: &TestApp) -> TestThread {
    let body = build_thread_body(&[&app.trainee, &app.peer]);
    TestThread { id: parse_id(&app.admin.post("/admin/threads", body).await.expect_success()) }
}
