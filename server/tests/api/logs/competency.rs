use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::*;
use crate::support::TestApp;

async fn log_role(app: &TestApp, type_id: Uuid, role: &str) -> TestLog {
    log_procedure(app, json!({ "procedureTypeId": type_id, "role": role })).await
}

async fn get_report(app: &TestApp, type_id: Uuid) -> Value {
    let path = format!("/competency-reports?userId={}&procedureTypeId={type_id}", app.trainee.id);
    app.nurse.get(&path).await.expect_items().remove(0)
}

#[actix_web::test]
async fn only_verified_performed_procedures_count_toward_the_threshold() {
    let app = TestApp::start().await;
    let type_id = create_procedure_type(&app, json!({ "requiredCount": 2 })).await;
    log_role(&app, type_id, "performed").await;
    log_role(&app, type_id, "performed").await.reject(&app.faculty).await.expect_success();
    log_role(&app, type_id, "performed").await.verify(&app.faculty).await.expect_success();
    log_role(&app, type_id, "assisted").await.verify(&app.faculty).await.expect_success();

    let report = get_report(&app, type_id).await;

    assert_eq!(report["countsByRole"], json!({ "performed": 2, "assisted": 1, "observed": 0 }));
    assert_eq!(
        report["verifiedCountsByRole"],
        json!({ "performed": 1, "assisted": 1, "observed": 0 })
    );
    assert_eq!(report["isThresholdMet"], false);
}

#[actix_web::test]
async fn the_threshold_is_met_at_the_required_count() {
    let app = TestApp::start().await;
    let type_id = create_procedure_type(&app, json!({ "requiredCount": 1 })).await;

    log_role(&app, type_id, "performed").await.verify(&app.faculty).await.expect_success();

    assert_eq!(get_report(&app, type_id).await["isThresholdMet"], true);
}

#[actix_web::test]
async fn counts_a_procedure_under_its_corrected_role() {
    let app = TestApp::start().await;
    let type_id = create_procedure_type(&app, json!({ "requiredCount": 1 })).await;
    let path = format!("{}/verify", log_role(&app, type_id, "performed").await.get_path());

    let body = json!({ "revision": 1, "verifiedRole": "observed" });
    let verified_log = app.faculty.post(&path, body).await.expect_success();

    let report = get_report(&app, type_id).await;
    assert_eq!(verified_log["role"], "performed");
    assert_eq!(report["countsByRole"], json!({ "performed": 0, "assisted": 0, "observed": 1 }));
    assert_eq!(report["isThresholdMet"], false);
}

#[actix_web::test]
async fn lists_an_archived_type_only_if_the_person_logged_it() {
    let app = TestApp::start().await;
    let logged_type_id = create_procedure_type(&app, json!({ "name": "Archived" })).await;
    create_procedure_type(&app, json!({ "name": "Archived and unused" })).await;
    log_role(&app, logged_type_id, "performed").await;
    app.execute_sql("UPDATE procedure_types SET is_archived = true").await;
    create_procedure_type(&app, json!({ "name": "Current" })).await;

    let path = format!("/competency-reports?userId={}", app.trainee.id);
    let reports = app.other_program_admin.get(&path).await.expect_items();

    let names: Vec<_> = reports.iter().map(|report| &report["procedureType"]).collect();
    assert_eq!(names, ["Archived", "Current"]);
}
