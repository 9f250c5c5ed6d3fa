use crate::support::{TestApp, parse_id};

#[actix_web::test]
async fn lists_only_the_people_of_the_callers_institution() {
    let app = TestApp::start().await;

    let people = app.other_institution_admin.get("/people").await.expect_items();

    assert_eq!(people.iter().map(parse_id).collect::<Vec<_>>(), [app.other_institution_admin.id]);
}

#[actix_web::test]
async fn leaves_out_deactivated_people() {
    let app = TestApp::start().await;
    app.execute_sql("UPDATE users SET is_active = false WHERE username = 'li.wen'").await;

    let people = app.trainee.get("/people").await.expect_items();

    assert!(!people.iter().any(|person| parse_id(person) == app.peer.id));
}
