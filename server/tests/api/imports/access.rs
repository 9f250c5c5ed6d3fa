use super::fixtures::build_upload;
use crate::support::TestRequest;
use crate::support::access::{AccessRow, ExpectedStatuses, assert_access_rows};

fn build_preview_row(operation: &'static str, file: &'static str) -> AccessRow {
    let path = operation.trim_start_matches("POST ");
    AccessRow::new(operation, ExpectedStatuses::for_admins(200, 200), async move |_| {
        build_upload(&format!("{path}?dryRun=true"), file)
    })
}

pub fn list_access_rows() -> Vec<AccessRow> {
    vec![
        build_preview_row("POST /admin/users/import", "username,name,role\nsam"),
        build_preview_row("POST /admin/schedule-entries/import", "person,kind,start,end\nsam"),
        build_preview_row("POST /admin/subcompetencies/import", "code,title,competency\nPC1"),
        build_preview_row("POST /admin/procedure-logs/import", "person,date,procedure,role\nsam"),
        AccessRow::new(
            "GET /admin/import-samples/{kind}",
            ExpectedStatuses::for_admins(200, 200),
            async |_| TestRequest::get("/admin/import-samples/roster"),
        ),
    ]
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
