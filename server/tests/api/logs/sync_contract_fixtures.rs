//! One record of each synced resource, behind the operations that they have in common.

use std::fmt;

use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::{build_patient_body, build_procedure_body};
use crate::evaluations::fixtures::assign_evaluation;
use crate::support::{TestApp, TestRequest, TestResponse, TestUser, merge_json};

#[derive(Clone, Copy)]
pub struct Write {
    pub id: Uuid,
    pub revision: i32,
}

impl Write {
    pub fn new(revision: i32) -> Self {
        Self { id: Uuid::new_v4(), revision }
    }
}

/// A record that has not been written yet. Its saves differ only in the value of `field`.
pub struct SyncedRecord {
    pub owner: TestUser,
    pub original_value: Value,
    pub edited_value: Value,
    pub invalid_value: Value,
    id: Uuid,
    collection_path: &'static str,
    field: &'static str,
    other_fields: Value,
}

impl fmt::Display for SyncedRecord {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(self.collection_path)
    }
}

impl SyncedRecord {
    fn new(
        owner: &TestUser,
        collection_path: &'static str,
        other_fields: Value,
        field: &'static str,
        [original_value, edited_value, invalid_value]: [Value; 3],
    ) -> Self {
        let (owner, id) = (owner.clone(), Uuid::new_v4());
        Self {
            owner,
            original_value,
            edited_value,
            invalid_value,
            id,
            collection_path,
            field,
            other_fields,
        }
    }

    fn get_path(&self) -> String {
        format!("{}/{}", self.collection_path, self.id)
    }

    pub fn build_save_request(&self, write: Write, value: &Value) -> TestRequest {
        let fields = json!({ "id": self.id, "writeId": write.id, "revision": write.revision, self.field: value });
        let body = merge_json(self.other_fields.clone(), fields);
        match self.collection_path {
            "/evaluations" => TestRequest::new(Method::PUT, &self.get_path()).with_json(body),
            collection_path => TestRequest::post(collection_path, body),
        }
    }

    pub fn build_delete_request(&self, write: Write) -> TestRequest {
        let path = format!("{}?writeId={}&revision={}", self.get_path(), write.id, write.revision);
        TestRequest::new(Method::DELETE, &path)
    }

    pub async fn send_save(&self, write: Write, value: &Value) -> TestResponse {
        self.owner.send(self.build_save_request(write, value)).await
    }

    /// Saves `original_value` as revision 1, and returns that write.
    pub async fn save_original(&self) -> Write {
        let write = Write::new(1);
        self.send_save(write, &self.original_value).await.expect_success();
        write
    }

    pub async fn send_delete(&self, write: Write) -> TestResponse {
        self.owner.send(self.build_delete_request(write)).await
    }

    pub async fn assert_stored(&self, expected_revision: i32, expected_value: &Value) {
        let stored = self.owner.get(&self.get_path()).await.expect_success();
        assert_eq!(stored["revision"], expected_revision, "{self}");
        assert_eq!(&stored[self.field], expected_value, "{self}");
    }

    pub async fn assert_absent(&self) {
        assert_eq!(self.owner.get(&self.get_path()).await.status, 404, "{self}");
    }
}

/// The records that their owner both creates and deletes.
pub async fn build_deletable_records(app: &TestApp) -> Vec<SyncedRecord> {
    vec![
        SyncedRecord::new(
            &app.trainee,
            "/procedure-logs",
            build_procedure_body(app, json!({})).await,
            "date",
            ["2026-03-10", "2026-03-11", "1999-12-31"].map(Value::from),
        ),
        SyncedRecord::new(
            &app.trainee,
            "/patient-logs",
            build_patient_body(app, json!({})),
            "diagnosis",
            ["Sepsis", "Pneumonia", " "].map(Value::from),
        ),
        SyncedRecord::new(
            &app.trainee,
            "/duty-entries",
            json!({ "start": "2026-03-10T11:00:00Z", "shiftType": "regular" }),
            "end",
            ["2026-03-10T19:00:00Z", "2026-03-10T21:00:00Z", "2026-03-10T10:00:00Z"]
                .map(Value::from),
        ),
        SyncedRecord::new(
            &app.trainee,
            "/leave-periods",
            json!({ "startDate": "2026-04-06" }),
            "endDate",
            ["2026-04-10", "2026-04-12", "2026-04-01"].map(Value::from),
        ),
    ]
}

pub async fn build_synced_records(app: &TestApp) -> Vec<SyncedRecord> {
    let evaluation = assign_evaluation(app).await;
    let answers = [3, 4, 99].map(|rating| json!({ evaluation.question_id: rating }));
    let draft = SyncedRecord::new(
        &app.faculty,
        "/evaluations",
        json!({ "status": "draft" }),
        "answers",
        answers,
    );

    let mut records = build_deletable_records(app).await;
    records.push(SyncedRecord { id: evaluation.id, ..draft });
    records
}
