use crate::support::TestApp;

#[actix_web::test]
async fn consecutive_pages_hold_every_item_once() {
    let app = TestApp::start().await;
    let expected_people = app.trainee.get("/people").await.expect_items();

    assert_eq!(app.trainee.list_by_cursor("/people").await, expected_people);
}

#[actix_web::test]
async fn a_full_last_page_has_no_cursor() {
    let app = TestApp::start().await;

    let page = app.other_institution_admin.get("/people?limit=1").await.expect_success();

    assert!(page["nextCursor"].is_null());
}

#[actix_web::test]
async fn refuses_a_page_size_over_200() {
    let app = TestApp::start().await;

    app.trainee.get("/people?limit=201").await.assert_invalid_field("limit");
}

#[actix_web::test]
async fn refuses_a_malformed_cursor() {
    let app = TestApp::start().await;

    app.trainee.get("/people?cursor=abc").await.assert_error(400, "malformed_request");
}
