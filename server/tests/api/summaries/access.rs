use crate::support::TestRequest;
use crate::support::access::{AccessRow, ExpectedStatuses, assert_access_rows};

pub fn list_access_rows() -> Vec<AccessRow> {
    let owner_and_admin =
        ExpectedStatuses { trainee: 200, admin: 200, ..ExpectedStatuses::for_signed_in(404) };

    vec![
        AccessRow::new("GET /anonymous-summaries", owner_and_admin, async |app| {
            TestRequest::get(&format!("/anonymous-summaries?subjectId={}", app.trainee.id))
        }),
        AccessRow::new("GET /trainee-summary", owner_and_admin, async |app| {
            TestRequest::get(&format!("/trainee-summary?userId={}", app.trainee.id))
        }),
    ]
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
