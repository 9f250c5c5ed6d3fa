//! Request bodies and queries that name a record of another program or institution.

use precepta_server::users::Role;
use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::conferences::fixtures::{CONFERENCES_PATH, build_conference_body};
use crate::documents::fixtures::upload_attachment;
use crate::duty_hours::fixtures::{get_fixed_instant, log_entry, verify_entries};
use crate::evaluations::fixtures::{build_assignment_body, get_due_date, submit_evaluation};
use crate::learning::fixtures::{build_material_body, get_material_path};
use crate::logs::fixtures::{LOG_DATE, build_patient_body, build_procedure_body, log_both_types};
use crate::messages::fixtures::build_thread_body;
use crate::quizzes::fixtures::{assign_quiz_to_trainee, build_quiz_assignment_body, create_quiz};
use crate::schedules::fixtures::{ENTRIES_PATH, build_call_body, create_call, create_rotation};
use crate::support::{TestApp, TestRequest, TestUser, merge_json};
use crate::templates::fixtures::{build_template_body, create_template};

fn list_foreign_admins(app: &TestApp) -> [&TestUser; 2] {
    [&app.other_program_admin, &app.other_institution_admin]
}

async fn create_template_as(admin: &TestUser, overrides: Value) -> Value {
    admin.post("/admin/templates", build_template_body(overrides)).await.expect_success()
}

fn build_material_request(app: &TestApp, overrides: Value) -> TestRequest {
    TestRequest::new(Method::PUT, &get_material_path(Uuid::new_v4()))
        .with_json(build_material_body(app, overrides))
}

async fn build_rotation_request(app: &TestApp, overrides: Value) -> TestRequest {
    let body = json!({
        "rotationId": create_rotation(&app.admin, &Uuid::new_v4().to_string()).await,
        "templateId": create_template(app, json!({})).await["id"],
        "endDate": LOG_DATE,
        "dueAt": get_due_date(7),
        "pairs": [{ "evaluatorId": app.faculty.id, "subjectId": app.trainee.id }],
    });
    TestRequest::post("/admin/rotation-evaluations", merge_json(body, overrides))
}

fn build_feedback_request(template: &Value, evaluator: &TestUser) -> TestRequest {
    let body =
        json!({ "id": Uuid::new_v4(), "templateId": template["id"], "evaluatorId": evaluator.id });
    TestRequest::post("/feedback-requests", body)
}

/// The caller has both roles, so that only the foreign id can be the cause of a refusal.
async fn assert_invalid_fields(
    app: &TestApp,
    requests: impl IntoIterator<Item = (&'static str, TestRequest)>,
) {
    let name = Uuid::new_v4().to_string();
    let caller = app.program.add_user(&name, &[Role::Trainee, Role::Admin]).await;

    for (expected_field, request) in requests {
        let path = request.path.clone();
        let response = caller.send(request).await;
        let actual = (response.status, response.body["field"].as_str());
        assert_eq!(actual, (422, Some(expected_field)), "{path}: {}", response.body);
    }
}

#[actix_web::test]
async fn refuses_a_person_of_another_institution() {
    let app = TestApp::start().await;
    let outsider = app.other_institution_admin.program.add_user("Jo Ek", &[Role::Faculty]).await;
    let user_ids = json!({ "userIds": [outsider.id] });
    let supervisor_id = json!({ "supervisorId": outsider.id });
    let pairs = json!({ "pairs": [{ "evaluatorId": outsider.id, "subjectId": app.trainee.id }] });
    let template = create_template(&app, json!({ "isOnDemand": true })).await;
    let procedure_body = build_procedure_body(&app, supervisor_id.clone()).await;
    let patient_body = build_patient_body(&app, supervisor_id);
    let call_body = build_call_body(&app, user_ids.clone());
    let quiz_body = build_quiz_assignment_body(&create_quiz(&app).await, &outsider);

    let requests = [
        ("supervisorId", TestRequest::post("/procedure-logs", procedure_body)),
        ("supervisorId", TestRequest::post("/patient-logs", patient_body)),
        ("evaluatorId", build_feedback_request(&template, &outsider)),
        ("pairs", build_rotation_request(&app, pairs).await),
        ("toIds", TestRequest::post("/admin/threads", build_thread_body(&[&outsider]))),
        ("userIds", TestRequest::post(ENTRIES_PATH, call_body.clone())),
        ("userIds", TestRequest::post("/admin/duty-forecast/preview", call_body)),
        ("userIds", TestRequest::post("/admin/quiz-attempts", quiz_body)),
        ("userIds", build_material_request(&app, user_ids)),
    ];

    assert_invalid_fields(&app, requests).await;
}

#[actix_web::test]
async fn refuses_a_reference_to_a_record_of_another_program() {
    let app = TestApp::start().await;

    for foreign_admin in list_foreign_admins(&app) {
        let template = create_template_as(foreign_admin, json!({ "isOnDemand": true })).await;
        let cme_template = create_template_as(foreign_admin, json!({ "kind": "cme" })).await;
        let type_body = json!({ "name": "Biopsy", "requiredCount": 1 });
        let procedure_type = foreign_admin.post("/admin/procedure-types", type_body).await.body;
        let template_id = json!({ "templateId": template["id"] });
        let rotation_id = json!({ "rotationId": create_rotation(foreign_admin, "Wards").await });
        let attachment_ids =
            json!({ "attachmentIds": [upload_attachment(foreign_admin).await["id"]] });
        let assignment_body = build_assignment_body(&template, &app.faculty, &app.trainee);
        let procedure_body =
            build_procedure_body(&app, json!({ "procedureTypeId": procedure_type["id"] })).await;
        let conference_body = build_conference_body(
            json!({ "cmeTemplateId": cme_template["id"], "cmeCreditHours": 1 }),
        );

        let requests = [
            ("templateId", TestRequest::post("/admin/evaluations", assignment_body)),
            ("templateId", build_feedback_request(&template, &app.faculty)),
            ("templateId", build_rotation_request(&app, template_id).await),
            ("rotationId", build_rotation_request(&app, rotation_id).await),
            ("cmeTemplateId", TestRequest::post(CONFERENCES_PATH, conference_body)),
            ("procedureTypeId", TestRequest::post("/procedure-logs", procedure_body)),
            ("attachmentIds", build_material_request(&app, attachment_ids)),
        ];

        assert_invalid_fields(&app, requests).await;
    }
}

#[actix_web::test]
async fn a_batch_review_finds_no_record_of_another_program() {
    let app = TestApp::start().await;
    let evaluation_ids = json!({ "ids": [submit_evaluation(&app).await.id] });
    let log_references = log_both_types(&app).await.map(|log| log.build_reference());
    let duty_entry = log_entry(&app.trainee, get_fixed_instant(0), 8).await;

    for foreign_admin in list_foreign_admins(&app) {
        let responses = [
            foreign_admin.post("/admin/evaluations/acknowledge", evaluation_ids.clone()).await,
            foreign_admin.post("/pending-logs/verify", json!({ "logs": log_references })).await,
            verify_entries(foreign_admin, &[&duty_entry]).await,
        ];

        assert_eq!(responses.map(|response| response.status), [404; 3]);
    }
}

#[actix_web::test]
async fn a_filter_by_person_lists_nothing_of_another_program() {
    let app = TestApp::start().await;
    submit_evaluation(&app).await;
    log_entry(&app.trainee, get_fixed_instant(0), 30).await;
    create_call(&app, json!({})).await;
    assign_quiz_to_trainee(&app).await;

    for filter in [
        "evaluations?subjectId",
        "duty-weeks?userId",
        "violations?userId",
        "schedule-entries?userId",
        "quiz-attempts?userId",
    ] {
        let path = format!("/admin/{filter}={}", app.trainee.id);

        assert!(!app.admin.get(&path).await.expect_items().is_empty(), "{path}");
        for foreign_admin in list_foreign_admins(&app) {
            assert!(foreign_admin.get(&path).await.expect_items().is_empty(), "{path}");
        }
    }
}
