use crate::support::TestApp;

#[actix_web::test]
async fn audit_events_cannot_be_changed_or_removed() {
    let app = TestApp::start().await;

    for statement in
        ["UPDATE audit_events SET action = ''", "DELETE FROM audit_events", "TRUNCATE audit_events"]
    {
        let error = sqlx::raw_sql(statement).execute(&app.pool).await.unwrap_err();

        assert!(error.to_string().contains("append-only"), "{statement}: {error}");
    }
}
