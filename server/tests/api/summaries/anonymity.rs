//! The subject of these anonymous evaluations is also an administrator.

use precepta_server::changes::{Audience, CHANGE_CHANNEL, ChangeEvent, Resource};
use precepta_server::users::Role;
use serde_json::json;
use sqlx::postgres::PgListener;
use uuid::Uuid;

use super::fixtures::AnonymousSurvey;
use crate::evaluations::fixtures::{TestEvaluation, build_assignment_body, get_due_date};
use crate::logs::fixtures::create_procedure_type;

const SUBJECT_PATHS: [&str; 14] = [
    "/home",
    "/tasks",
    "/tasks?status=completed",
    "/evaluations",
    "/feedback-requests",
    "/feedback-contacts",
    "/anonymous-summaries",
    "/milestones",
    "/trainee-summary",
    "/notifications",
    "/admin/overview",
    "/admin/evaluations",
    "/admin/evaluations?queue=outstanding",
    "/admin/exports/evaluations",
];

/// Brings anonymous evaluations into every status, without completing a batch.
async fn create_every_status(survey: &AnonymousSurvey) {
    let app = &survey.app;
    survey.assign(&app.trainee).await;
    survey.assign(&app.peer).await.save(1, "draft").await.expect_success();
    survey.assign(&app.nurse).await.decline(1, "Never met").await.expect_success();

    for action in ["flag", "acknowledge", "return", "void"] {
        survey
            .submit(&app.faculty, 1, "Late")
            .await
            .review(&app.admin, action)
            .await
            .expect_success();
    }
}

async fn get_text(survey: &AnonymousSurvey, path: &str) -> String {
    let response = survey.subject.get(path).await;
    assert_eq!(response.status, 200, "{path}");
    String::from_utf8(response.bytes).unwrap()
}

/// Returns the subject's response to each operation on `id`, with the id masked.
async fn list_masked_responses(survey: &AnonymousSurvey, id: Uuid) -> Vec<String> {
    let subject = &survey.subject;
    let evaluation = TestEvaluation { id, evaluator: subject.clone(), question_id: Uuid::nil() };
    let mut responses = vec![
        subject.get(&evaluation.get_path()).await,
        evaluation.save(1, "draft").await,
        evaluation.decline(2, "Unfair").await,
        evaluation.sign(subject, 1).await,
        subject
            .patch(&format!("/admin/evaluations/{id}"), json!({ "dueAt": get_due_date(1) }))
            .await,
        subject.post("/admin/evaluations/acknowledge", json!({ "ids": [id] })).await,
        subject.delete(&evaluation.get_admin_path("flag")).await,
    ];
    for action in ["flag", "acknowledge", "return", "void"] {
        responses.push(evaluation.review(subject, action).await);
    }

    responses
        .iter()
        .map(|response| response.body.to_string().replace(&id.to_string(), "ID"))
        .collect()
}

#[actix_web::test]
async fn no_list_count_notification_or_export_changes_for_the_subject() {
    let survey = AnonymousSurvey::start(Role::Trainee).await;
    let mut expected_texts = Vec::new();
    for path in SUBJECT_PATHS {
        expected_texts.push(get_text(&survey, path).await);
    }

    create_every_status(&survey).await;

    for (path, expected_text) in SUBJECT_PATHS.iter().zip(expected_texts) {
        assert_eq!(get_text(&survey, path).await, expected_text, "{path}");
    }
}

#[actix_web::test]
async fn the_audit_export_has_no_event_of_the_evaluations() {
    let survey = AnonymousSurvey::start(Role::Faculty).await;

    create_every_status(&survey).await;
    survey
        .app
        .admin
        .post("/admin/reminders", json!({ "type": "evaluation" }))
        .await
        .expect_success();

    for query in [String::new(), format!("?userId={}", survey.app.faculty.id)] {
        let text = get_text(&survey, &format!("/admin/exports/audit-events{query}")).await;
        assert!(!text.contains("evaluation") && !text.contains("reminder"), "{text}");
    }
}

#[actix_web::test]
async fn errors_do_not_tell_an_anonymous_evaluation_from_an_unknown_id() {
    let survey = AnonymousSurvey::start(Role::Faculty).await;

    let evaluation = survey.submit(&survey.app.trainee, 1, "Late").await;

    assert_eq!(
        list_masked_responses(&survey, evaluation.id).await,
        list_masked_responses(&survey, Uuid::new_v4()).await
    );
}

#[actix_web::test]
async fn assigning_one_about_oneself_returns_no_evaluation() {
    let AnonymousSurvey { app, subject, template } = AnonymousSurvey::start(Role::Faculty).await;

    let response = subject
        .post("/admin/evaluations", build_assignment_body(&template, &app.trainee, &subject))
        .await;

    assert!(response.expect_items().is_empty());
}

#[actix_web::test]
async fn the_subjects_reminder_counts_no_anonymous_evaluator() {
    let survey = AnonymousSurvey::start(Role::Faculty).await;
    survey.assign(&survey.app.trainee).await;

    let counts = survey.subject.post("/admin/reminders", json!({})).await.expect_success();

    assert_eq!(counts, json!({ "remindedCount": 0, "skippedCount": 0 }));
}

#[actix_web::test]
async fn no_change_event_reaches_the_subject_even_when_a_batch_forms() {
    let survey = AnonymousSurvey::start(Role::Faculty).await;
    let mut listener = PgListener::connect_with(&survey.app.pool).await.unwrap();
    listener.listen(CHANGE_CHANNEL).await.unwrap();

    create_every_status(&survey).await;
    survey.submit_batch().await;
    // Its change event marks the end of those under test.
    create_procedure_type(&survey.app, json!({})).await;

    loop {
        let event: ChangeEvent =
            serde_json::from_str(listener.recv().await.unwrap().payload()).unwrap();
        match (event.resource, event.audience) {
            (Resource::ProcedureTypes, _) => break,
            (Resource::Templates, _) => {}
            (_, Audience::User(user_id)) => assert_ne!(user_id, survey.subject.id),
            (_, Audience::Administrators { excluded_user_id, .. }) => {
                assert_eq!(excluded_user_id, Some(survey.subject.id))
            }
            _ => panic!("{event:?} reaches the subject"),
        }
    }
}
