use super::fixtures::build_forgot_password_request;
use crate::support::access::{AccessRow, ExpectedStatuses, assert_access_rows};

pub fn list_access_rows() -> Vec<AccessRow> {
    let expected = ExpectedStatuses::for_everyone(200);
    vec![AccessRow::new("POST /auth/forgot-password", expected, async |_| {
        build_forgot_password_request("ana.rivera")
    })]
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
