use serde_json::json;

use super::fixtures::*;
use crate::logs::fixtures::create_procedure_type;
use crate::support::TestApp;

#[actix_web::test]
async fn imports_every_sample() {
    let app = TestApp::start().await;
    create_procedure_type(&app, json!({})).await;
    let kinds = [
        ("schedule", SCHEDULE_PATH),
        ("procedures", PROCEDURES_PATH),
        ("subcompetencies", SUBCOMPETENCIES_PATH),
        ("roster", ROSTER_PATH),
    ];

    for (kind, path) in kinds {
        let sample = app.admin.get(&format!("/admin/import-samples/{kind}")).await.expect_success();

        let actions = list_actions(import_file(&app, path, sample["csv"].as_str().unwrap()).await);

        assert!(actions.iter().all(|action| action == "create"), "{kind}: {actions:?}");
    }
}
