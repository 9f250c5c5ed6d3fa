use super::fixtures::*;
use crate::support::access::{AccessRow, ExpectedStatuses, assert_access_rows};

pub fn list_access_rows() -> Vec<AccessRow> {
    vec![
        AccessRow::new("POST /auth/sign-in", ExpectedStatuses::for_everyone(200), async |app| {
            build_sign_in_request(&activate_account(app).await.username, PASSWORD)
        }),
        AccessRow::new("POST /auth/refresh", ExpectedStatuses::for_everyone(200), async |app| {
            build_refresh_request(&activate_account(app).await.refresh_token)
        }),
        AccessRow::new(
            "POST /auth/set-password",
            ExpectedStatuses::for_everyone(200),
            async |app| {
                let account = invite_account(app).await;
                build_set_password_request(&account.username, &account.setup_code, PASSWORD)
            },
        ),
        // These callers have no password, so each one reaches the check of `currentPassword`.
        AccessRow::new(
            "POST /auth/change-password",
            ExpectedStatuses::for_signed_in(422),
            async |_| build_change_password_request(PASSWORD),
        ),
        AccessRow::without_input("POST /auth/sign-out", ExpectedStatuses::for_signed_in(204)),
    ]
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
