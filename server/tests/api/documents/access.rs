use reqwest::Method;

use super::fixtures::*;
use crate::learning::fixtures::create_material_with_attachment;
use crate::support::access::{AccessRow, ExpectedStatuses, assert_access_rows};
use crate::support::{TestRequest, parse_id};

const DOWNLOAD_OPERATION: &str = "GET /documents/{id}/content";

pub fn list_access_rows() -> Vec<AccessRow> {
    let owner_and_admin =
        ExpectedStatuses { trainee: 200, admin: 200, ..ExpectedStatuses::for_signed_in(404) };
    let institution =
        ExpectedStatuses { other_institution_admin: 404, ..ExpectedStatuses::for_signed_in(200) };
    let own_admin_only = ExpectedStatuses::for_admins(200, 404);

    vec![
        AccessRow::new("GET /documents", owner_and_admin, async |app| {
            TestRequest::get(&format!("/documents?userId={}", app.trainee.id))
        }),
        AccessRow::new("GET /conferences/{id}/handouts", institution, async |app| {
            TestRequest::get(&format!(
                "/conferences/{}/handouts",
                schedule_conference(app, 1).await
            ))
        }),
        AccessRow::without_input("GET /upcoming-handouts", ExpectedStatuses::for_signed_in(200)),
        AccessRow::new(DOWNLOAD_OPERATION, owner_and_admin, async |app| {
            TestRequest::get(get_content_path(&upload_portfolio_document(app).await))
        }),
        AccessRow::new(DOWNLOAD_OPERATION, institution, async |app| {
            let handout = upload_handout(app, schedule_conference(app, 1).await).await;
            TestRequest::get(get_content_path(&handout))
        }),
        AccessRow::new(DOWNLOAD_OPERATION, owner_and_admin, async |app| {
            let material = create_material_with_attachment(app).await;
            TestRequest::get(get_content_path(&material["attachments"][0]))
        }),
        AccessRow::new("POST /admin/users/{id}/documents", own_admin_only, async |app| {
            build_pdf_upload(&get_portfolio_path(&app.trainee))
        }),
        AccessRow::new("POST /admin/conferences/{id}/handouts", own_admin_only, async |app| {
            build_pdf_upload(&get_handouts_path(schedule_conference(app, 1).await))
        }),
        AccessRow::new(
            "POST /admin/learning-attachments",
            ExpectedStatuses::for_admins(200, 200),
            async |_| build_pdf_upload(ATTACHMENTS_PATH),
        ),
        AccessRow::new(
            "DELETE /admin/documents/{id}",
            ExpectedStatuses::for_admins(204, 404),
            async |app| {
                let handout = upload_handout(app, schedule_conference(app, 1).await).await;
                TestRequest::new(
                    Method::DELETE,
                    &format!("/admin/documents/{}", parse_id(&handout)),
                )
            },
        ),
    ]
}

#[actix_web::test]
async fn answers_each_caller_with_the_expected_status() {
    assert_access_rows(list_access_rows()).await;
}
