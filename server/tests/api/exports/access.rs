use crate::support::TestRequest;
use crate::support::access::{AccessRow, ExpectedStatuses, assert_access_rows};

pub fn list_access_rows() -> Vec<AccessRow> {
    let signed_in = ExpectedStatuses::for_signed_in(200);

    vec![
        AccessRow::without_input("GET /exports/procedure-logs", signed_in),
        AccessRow::without_input("GET /exports/patient-logs", signed_in),
        AccessRow::without_input("GET /exports/duty-entries", signed_in),
        AccessRow::new(
            "GET /admin/exports/{records}",
            ExpectedStatuses::for_admins(200, 404),
            async |app| {
                TestRequest::get(&format!("/admin/exports/evaluations?userId={}", app.trainee.id))
            },
        ),
    ]
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
