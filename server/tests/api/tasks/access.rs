use crate::support::access::{AccessRow, ExpectedStatuses, assert_access_rows};

pub fn list_access_rows() -> Vec<AccessRow> {
    vec![
        AccessRow::without_input("GET /home", ExpectedStatuses::for_signed_in(200)),
        AccessRow::without_input("GET /tasks", ExpectedStatuses::for_signed_in(200)),
        AccessRow::without_input("GET /admin/overview", ExpectedStatuses::for_admins(200, 200)),
    ]
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
