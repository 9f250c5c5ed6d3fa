use reqwest::Method;

use super::fixtures::*;
use crate::support::TestRequest;
use crate::support::access::{AccessRow, ExpectedStatuses, assert_access_rows};

pub fn list_access_rows() -> Vec<AccessRow> {
    let learner_only = ExpectedStatuses { trainee: 200, ..ExpectedStatuses::for_signed_in(404) };
    let own_admin_only = ExpectedStatuses::for_admins(200, 404);

    vec![
        AccessRow::without_input("GET /quiz-attempts", ExpectedStatuses::for_signed_in(200)),
        AccessRow::new(
            "GET /quiz-attempts/{id}",
            ExpectedStatuses { admin: 200, ..learner_only },
            async |app| TestRequest::get(&assign_quiz_to_trainee(app).await.get_path()),
        ),
        AccessRow::new("POST /quiz-attempts/{id}/submit", learner_only, async |app| {
            let attempt = assign_quiz_to_trainee(app).await;
            TestRequest::post(&(attempt.get_path() + "/submit"), attempt.build_submit_body(&[0]))
        }),
        AccessRow::without_input(
            "GET /admin/quiz-attempts",
            ExpectedStatuses::for_admins(200, 200),
        ),
        AccessRow::new(
            "POST /admin/quiz-attempts",
            ExpectedStatuses::for_admins(200, 422),
            async |app| {
                let body = build_quiz_assignment_body(&create_quiz(app).await, &app.trainee);
                TestRequest::post("/admin/quiz-attempts", body)
            },
        ),
        AccessRow::new(
            "DELETE /admin/quiz-attempts/{id}",
            ExpectedStatuses::for_admins(204, 404),
            async |app| {
                let path = format!("/admin{}", assign_quiz_to_trainee(app).await.get_path());
                TestRequest::new(Method::DELETE, &path)
            },
        ),
        AccessRow::without_input("GET /admin/quiz-results", ExpectedStatuses::for_admins(200, 200)),
        AccessRow::new("GET /admin/quiz-results/{id}", own_admin_only, async |app| {
            TestRequest::get(&get_results_path(&create_quiz(app).await))
        }),
    ]
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
