use crate::support::access::{AccessRow, ExpectedStatuses, assert_access_rows};

/// These requests are not upgrades. `closing` covers the socket's own authentication.
pub fn list_access_rows() -> Vec<AccessRow> {
    vec![AccessRow::without_input("GET /live", ExpectedStatuses::for_everyone(400))]
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
