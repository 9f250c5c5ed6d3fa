use super::fixtures::*;
use crate::learning::fixtures::create_material_with_attachment;
use crate::support::{TestApp, parse_id};

#[actix_web::test]
async fn stores_the_file_under_its_id_only() {
    let app = TestApp::start().await;

    let document = upload_file(&app, "scans/2027/Letter.pdf", PDF_CONTENT).await.expect_success();

    assert!(app.config.documents_directory.join(parse_id(&document).to_string()).is_file());
    assert_eq!(count_stored_files(&app), 1);
}

#[actix_web::test]
async fn deletes_the_file_with_its_document() {
    let app = TestApp::start().await;
    let id = parse_id(&upload_portfolio_document(&app).await);

    app.admin.delete(&format!("/admin/documents/{id}")).await.expect_success();

    assert_eq!(count_stored_files(&app), 0);
}

#[actix_web::test]
async fn lists_nothing_after_the_file_could_not_be_written() {
    let app = TestApp::start_with_config(|config| {
        config.documents_directory.push("not-a-directory");
        std::fs::write(&config.documents_directory, "").unwrap();
    })
    .await;

    upload_file(&app, "Slides.pdf", PDF_CONTENT).await.assert_error(503, "service_unavailable");

    assert!(app.trainee.get("/documents").await.expect_items().is_empty());
}

#[actix_web::test]
async fn keeps_no_file_after_the_commit_failed() {
    let app = TestApp::start().await;
    upload_portfolio_document(&app).await;
    app.execute_sql("ALTER TABLE documents ADD UNIQUE (owner_id) DEFERRABLE INITIALLY DEFERRED")
        .await;

    upload_file(&app, "Slides.pdf", PDF_CONTENT).await.assert_error(500, "internal_error");

    assert_eq!(count_stored_files(&app), 1);
}

#[actix_web::test]
async fn removes_the_temporary_file_of_a_killed_process() {
    let app = TestApp::start().await;
    let directory = app.config.documents_directory.join("tmp");
    std::fs::create_dir(&directory).unwrap();
    let file = std::fs::File::create(directory.join("partial")).unwrap();
    file.set_modified(std::time::UNIX_EPOCH).unwrap();

    upload_portfolio_document(&app).await;

    assert_eq!(count_stored_files(&app), 1);
}

#[actix_web::test]
async fn removes_attachments_that_no_material_used_for_a_week() {
    let app = TestApp::start().await;
    create_material_with_attachment(&app).await;
    let unused_attachment = upload_attachment(&app.admin).await;
    app.execute_sql("UPDATE documents SET created_at = now() - interval '8 days'").await;

    upload_attachment(&app.admin).await;

    app.admin.get(get_content_path(&unused_attachment)).await.assert_error(404, "not_found");
    assert_eq!(count_stored_files(&app), 2);
}
