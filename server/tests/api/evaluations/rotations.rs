use precepta_server::users::Role;
use serde_json::{Value, json};

use super::fixtures::get_due_date;
use super::rotation_fixtures::*;
use crate::support::{TestApp, merge_json};
use crate::templates::fixtures::create_template;

const ASSIGNMENT_PATH: &str = "/admin/rotation-evaluations";

async fn list_all_evaluations(app: &TestApp) -> Vec<Value> {
    app.admin.get("/admin/evaluations?limit=200").await.expect_items()
}

#[actix_web::test]
async fn assigns_a_block_of_12_trainees_and_6_faculty_in_one_request() {
    let app = TestApp::start().await;
    let rotation = TestRotation::create(&app).await;
    for (role, count) in [(Role::Trainee, 12), (Role::Faculty, 6)] {
        for index in 0..count {
            let user = app.program.add_user(&format!("{role:?} {index}"), &[role]).await;
            rotation.schedule(&app, &user, BLOCK_START, BLOCK_END).await;
        }
    }
    let pairs = app.admin.get(&rotation.get_pairs_path("faculty")).await.expect_items();
    let body = merge_json(rotation.build_assignment_body(&app).await, json!({ "pairs": pairs }));

    let evaluations = app.admin.post(ASSIGNMENT_PATH, body).await.expect_items();

    assert_eq!(evaluations.len(), 72);
    assert!(evaluations.iter().all(|evaluation| evaluation["observedOn"] == BLOCK_END));
}

#[actix_web::test]
async fn proposes_only_people_whose_dates_overlap() {
    let app = TestApp::start().await;
    let rotation = TestRotation::create(&app).await;
    rotation.schedule(&app, &app.faculty, "2026-02-20", "2026-03-10").await;
    rotation.schedule(&app, &app.trainee, "2026-03-08", BLOCK_END).await;
    rotation.schedule(&app, &app.peer, "2026-03-11", BLOCK_END).await;

    let pairs = app.admin.get(&rotation.get_pairs_path("faculty")).await.expect_items();

    assert_eq!(pairs.len(), 1);
    assert_eq!(pairs[0]["subjectName"], "Ana Rivera");
    assert_eq!(pairs[0]["sharedDayCount"], 3);
}

#[actix_web::test]
async fn trainees_evaluate_faculty_anonymously() {
    let app = TestApp::start().await;
    let rotation = TestRotation::create_with_block(&app, &app.faculty).await;
    let pairs = app.admin.get(&rotation.get_pairs_path("trainees")).await.expect_items();
    let body = merge_json(rotation.build_assignment_body(&app).await, json!({ "pairs": pairs }));

    let evaluations = app.admin.post(ASSIGNMENT_PATH, body).await.expect_items();

    assert_eq!(evaluations[0]["subjectName"], "Omar Haddad");
    assert_eq!(evaluations[0]["isAnonymous"], true);
}

#[actix_web::test]
async fn concurrent_requests_with_different_due_dates_create_no_duplicate() {
    let app = TestApp::start().await;
    let body = TestRotation::create(&app).await.build_assignment_body(&app).await;
    let later_body = merge_json(body.clone(), json!({ "dueAt": get_due_date(30) }));

    let (first, second) = tokio::join!(
        app.admin.post(ASSIGNMENT_PATH, body),
        app.admin.post(ASSIGNMENT_PATH, later_body)
    );

    assert_eq!(first.expect_items(), second.expect_items());
    assert_eq!(list_all_evaluations(&app).await.len(), 1);
}

#[actix_web::test]
async fn marks_an_assigned_pair_for_everyone_but_its_subject() {
    let app = TestApp::start().await;
    let director = app.program.add_user("Maya Chen", &[Role::Faculty, Role::Admin]).await;
    let rotation = TestRotation::create_with_block(&app, &director).await;
    let pairs = json!([{ "evaluatorId": app.trainee.id, "subjectId": director.id }]);
    let body = merge_json(rotation.build_assignment_body(&app).await, json!({ "pairs": pairs }));
    let template_id = body["templateId"].as_str().unwrap();
    let path = format!("{}&templateId={template_id}", rotation.get_pairs_path("trainees"));

    assert!(director.post(ASSIGNMENT_PATH, body).await.expect_items().is_empty());

    assert_eq!(app.admin.get(&path).await.expect_items()[0]["isAssigned"], true);
    assert_eq!(director.get(&path).await.expect_items()[0]["isAssigned"], false);
}

#[actix_web::test]
async fn one_invalid_pair_assigns_nothing() {
    let app = TestApp::start().await;
    let mut body = TestRotation::create(&app).await.build_assignment_body(&app).await;
    let foreign_pair =
        json!({ "evaluatorId": app.faculty.id, "subjectId": app.other_program_admin.id });
    body["pairs"].as_array_mut().unwrap().push(foreign_pair);

    app.admin.post(ASSIGNMENT_PATH, body).await.assert_invalid_field("pairs");

    assert!(list_all_evaluations(&app).await.is_empty());
}

#[actix_web::test]
async fn refuses_a_template_that_is_not_about_another_person() {
    let app = TestApp::start().await;
    let template = create_template(&app, json!({ "kind": "cme" })).await;
    let body = TestRotation::create(&app).await.build_assignment_body(&app).await;

    let response = app
        .admin
        .post(ASSIGNMENT_PATH, merge_json(body, json!({ "templateId": template["id"] })))
        .await;

    response.assert_invalid_field("templateId");
}

#[actix_web::test]
async fn lists_the_trainees_dates_as_blocks() {
    let app = TestApp::start().await;
    let rotation = TestRotation::create_with_block(&app, &app.peer).await;
    rotation.schedule(&app, &app.faculty, "2026-03-08", "2026-03-14").await;

    let blocks = app.admin.get(&format!("/admin/rotation-blocks?rotationId={}", rotation.id)).await;

    assert_eq!(blocks.expect_items(), [json!({ "startDate": BLOCK_START, "endDate": BLOCK_END })]);
}
