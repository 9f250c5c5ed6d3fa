use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestResponse, TestUser, merge_json, parse_id};

pub const LOG_DATE: &str = "2026-03-10";
pub const REJECTION_REASON: &str = "I was not there";

/// A saved log of either type, at revision 1.
pub struct TestLog {
    pub id: Uuid,
    pub owner: TestUser,
    collection_path: &'static str,
    log_type: &'static str,
    body: Value,
}

impl TestLog {
    async fn create(
        owner: &TestUser,
        collection_path: &'static str,
        log_type: &'static str,
        body: Value,
    ) -> Self {
        let id = parse_id(&owner.post(collection_path, body.clone()).await.expect_success());
        Self { id, owner: owner.clone(), collection_path, log_type, body }
    }

    pub fn get_path(&self) -> String {
        format!("{}/{}", self.collection_path, self.id)
    }

    pub fn get_delete_path(&self) -> String {
        format!("{}?writeId={}&revision=2", self.get_path(), Uuid::new_v4())
    }

    pub fn build_reference(&self) -> Value {
        json!({ "type": self.log_type, "id": self.id, "revision": 1 })
    }

    pub async fn load_record(&self) -> Value {
        self.owner.get(&self.get_path()).await.expect_success()
    }

    /// Saves revision 2.
    pub async fn edit(&self, changes: Value) -> TestResponse {
        let write = merge_json(json!({ "writeId": Uuid::new_v4(), "revision": 2 }), changes);
        self.owner.post(self.collection_path, merge_json(self.body.clone(), write)).await
    }

    pub async fn verify(&self, reviewer: &TestUser) -> TestResponse {
        reviewer.post(&format!("{}/verify", self.get_path()), json!({ "revision": 1 })).await
    }

    pub async fn reject(&self, reviewer: &TestUser) -> TestResponse {
        let body = json!({ "revision": 1, "reason": REJECTION_REASON });
        reviewer.post(&format!("{}/reject", self.get_path()), body).await
    }

    pub async fn unverify(&self, admin: &TestUser) -> TestResponse {
        admin.post(&format!("/admin{}/unverify", self.get_path()), json!({})).await
    }
}

/// Creates a type with a unique name that requires two procedures, unless `overrides` differ.
pub async fn create_procedure_type(app: &TestApp, overrides: Value) -> Uuid {
    let defaults = json!({ "name": format!("Procedure {}", Uuid::new_v4()), "requiredCount": 2 });
    let response = app.admin.post("/admin/procedure-types", merge_json(defaults, overrides)).await;
    parse_id(&response.expect_success())
}

fn build_common_fields(app: &TestApp) -> Value {
    json!({
        "id": Uuid::new_v4(), "writeId": Uuid::new_v4(), "revision": 1,
        "date": LOG_DATE, "ageBand": "18_64", "supervisorId": app.faculty.id,
    })
}

/// A performed procedure under `app.faculty`, of a new type unless `overrides` name one.
pub async fn build_procedure_body(app: &TestApp, overrides: Value) -> Value {
    let mut fields = merge_json(json!({ "role": "performed", "notes": "" }), overrides);
    if fields["procedureTypeId"].is_null() {
        fields["procedureTypeId"] = json!(create_procedure_type(app, json!({})).await);
    }
    merge_json(build_common_fields(app), fields)
}

pub fn build_patient_body(app: &TestApp, overrides: Value) -> Value {
    let fields = merge_json(json!({ "setting": "inpatient", "diagnosis": "Sepsis" }), overrides);
    merge_json(build_common_fields(app), fields)
}

pub async fn log_procedure_as(app: &TestApp, owner: &TestUser, overrides: Value) -> TestLog {
    let body = build_procedure_body(app, overrides).await;
    TestLog::create(owner, "/procedure-logs", "procedure", body).await
}

pub async fn log_procedure(app: &TestApp, overrides: Value) -> TestLog {
    log_procedure_as(app, &app.trainee, overrides).await
}

pub async fn log_patient(app: &TestApp, overrides: Value) -> TestLog {
    let body = build_patient_body(app, overrides);
    TestLog::create(&app.trainee, "/patient-logs", "patient_log", body).await
}

pub async fn log_both_types(app: &TestApp) -> [TestLog; 2] {
    [log_procedure(app, json!({})).await, log_patient(app, json!({})).await]
}

pub async fn list_ids(user: &TestUser, path: &str) -> Vec<Uuid> {
    user.get(path).await.expect_items().iter().map(parse_id).collect()
}
