use serde_json::json;

use super::fixtures::*;
use crate::support::{TestApp, parse_id};

#[actix_web::test]
async fn pages_through_logs_newest_first() {
    let app = TestApp::start().await;
    let first_log = log_procedure(&app, json!({ "date": "2026-03-10" })).await;
    let backdated_log = log_procedure(&app, json!({ "date": "2026-03-01" })).await;
    let last_log = log_procedure(&app, json!({ "date": "2026-03-10" })).await;

    let first_page = app.trainee.get("/procedure-logs?limit=1").await.expect_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let remaining_ids = list_ids(&app.trainee, &format!("/procedure-logs?cursor={cursor}")).await;

    assert_eq!(parse_id(&first_page["items"][0]), last_log.id);
    assert_eq!(remaining_ids, [first_log.id, backdated_log.id]);
}

#[actix_web::test]
async fn filters_procedure_logs() {
    let app = TestApp::start().await;
    let type_id = create_procedure_type(&app, json!({ "name": "Central line" })).await;
    let fields = json!({ "procedureTypeId": type_id, "role": "assisted", "notes": "100% sterile" });
    let log = log_procedure(&app, fields).await;
    log.verify(&app.faculty).await.expect_success();
    log_procedure(&app, json!({ "supervisorId": null })).await;

    let type_query = format!("procedureTypeId={type_id}");
    for query in [
        "status=verified",
        "role=assisted",
        "search=CENTRAL",
        "search=%25",
        "search=haddad+line",
        &type_query,
    ] {
        let ids = list_ids(&app.trainee, &format!("/procedure-logs?{query}")).await;

        assert_eq!(ids, [log.id], "{query}");
    }
}

#[actix_web::test]
async fn filters_patient_logs() {
    let app = TestApp::start().await;
    let log = log_patient(&app, json!({ "setting": "icu", "diagnosis": "Pneumonia" })).await;
    log.reject(&app.faculty).await.expect_success();
    log_patient(&app, json!({})).await;

    for query in ["status=rejected", "setting=icu", "search=pneum"] {
        let ids = list_ids(&app.trainee, &format!("/patient-logs?{query}")).await;

        assert_eq!(ids, [log.id], "{query}");
    }
}

#[actix_web::test]
async fn refuses_a_search_with_a_nul() {
    let app = TestApp::start().await;

    app.trainee.get("/procedure-logs?search=a%00b").await.assert_invalid_field("search");
}

#[actix_web::test]
async fn lists_the_pending_logs_of_a_supervisor_oldest_first() {
    let app = TestApp::start().await;
    let procedure = log_procedure(&app, json!({ "date": "2026-03-10" })).await;
    let patient = log_patient(&app, json!({ "date": "2026-03-01" })).await;
    log_procedure(&app, json!({ "supervisorId": null })).await;
    log_procedure(&app, json!({})).await.verify(&app.faculty).await.expect_success();

    assert_eq!(list_ids(&app.faculty, "/pending-logs").await, [patient.id, procedure.id]);
}

#[actix_web::test]
async fn an_administrator_lists_the_pending_logs_of_everyone_else_in_the_program() {
    let app = TestApp::start().await;
    let log = log_procedure(&app, json!({ "supervisorId": null })).await;
    log_procedure_as(&app, &app.admin, json!({})).await;

    assert_eq!(list_ids(&app.admin, "/admin/pending-logs").await, [log.id]);
    assert!(list_ids(&app.other_program_admin, "/admin/pending-logs").await.is_empty());
}
