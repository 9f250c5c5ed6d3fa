//! The guarantees on which the app's offline queue relies, for every synced resource.

use futures_util::future::join_all;
use futures_util::join;

use super::sync_contract_fixtures::*;
use crate::support::TestApp;

const DUPLICATE_COUNT: usize = 4;

#[actix_web::test]
async fn a_repeated_save_returns_the_current_record_and_changes_nothing() {
    let app = TestApp::start().await;

    for record in build_synced_records(&app).await {
        let first_write = record.save_original().await;
        let edited = record.send_save(Write::new(2), &record.edited_value).await.expect_success();

        let repeated = record.send_save(first_write, &record.original_value).await;

        assert_eq!(repeated.expect_success(), edited, "{record}");
        record.assert_stored(2, &record.edited_value).await;
    }
}

#[actix_web::test]
async fn concurrent_duplicates_of_a_save_all_succeed() {
    let app = TestApp::start().await;

    for record in build_synced_records(&app).await {
        let writes = [Write::new(1); DUPLICATE_COUNT];

        let responses =
            join_all(writes.map(|write| record.send_save(write, &record.original_value))).await;

        assert!(responses.iter().all(|response| response.status == 200), "{record}");
        record.assert_stored(1, &record.original_value).await;
    }
}

#[actix_web::test]
async fn a_stale_save_is_a_conflict_that_names_the_current_revision() {
    let app = TestApp::start().await;

    for record in build_synced_records(&app).await {
        record.save_original().await;

        let response = record.send_save(Write::new(1), &record.edited_value).await;

        assert_eq!(response.body["currentRevision"], 1, "{record}");
        response.assert_error(409, "revision_conflict");
        record.assert_stored(1, &record.original_value).await;
    }
}

#[actix_web::test]
async fn concurrent_saves_of_one_revision_have_one_winner() {
    let app = TestApp::start().await;

    for record in build_synced_records(&app).await {
        let (first, second) = join!(
            record.send_save(Write::new(1), &record.original_value),
            record.send_save(Write::new(1), &record.edited_value)
        );

        match (first.status, second.status) {
            (200, 409) => record.assert_stored(1, &record.original_value).await,
            (409, 200) => record.assert_stored(1, &record.edited_value).await,
            statuses => panic!("{record} answered {statuses:?}"),
        }
    }
}

#[actix_web::test]
async fn a_refused_write_id_gets_the_same_refusal_again() {
    let app = TestApp::start().await;

    for record in build_synced_records(&app).await {
        let write = Write::new(1);
        let refusal = record.send_save(write, &record.invalid_value).await;

        let repeated = record.send_save(write, &record.original_value).await;

        assert_eq!((repeated.status, repeated.body), (422, refusal.body), "{record}");
    }
}

#[actix_web::test]
async fn a_refusal_does_not_advance_the_revision() {
    let app = TestApp::start().await;

    for record in build_synced_records(&app).await {
        record.send_save(Write::new(1), &record.invalid_value).await;

        record.save_original().await;

        record.assert_stored(1, &record.original_value).await;
    }
}

#[actix_web::test]
async fn another_user_cannot_overwrite_a_record() {
    let app = TestApp::start().await;

    for record in build_synced_records(&app).await {
        record.save_original().await;

        let request = record.build_save_request(Write::new(2), &record.edited_value);

        assert_eq!(app.peer.send(request).await.status, 404, "{record}");
        record.assert_stored(1, &record.original_value).await;
    }
}

#[actix_web::test]
async fn another_user_cannot_delete_a_record() {
    let app = TestApp::start().await;

    for record in build_deletable_records(&app).await {
        record.save_original().await;

        let request = record.build_delete_request(Write::new(2));

        assert_eq!(app.peer.send(request).await.status, 404, "{record}");
        record.assert_stored(1, &record.original_value).await;
    }
}

#[actix_web::test]
async fn a_stale_delete_is_a_conflict() {
    let app = TestApp::start().await;

    for record in build_deletable_records(&app).await {
        record.save_original().await;

        assert_eq!(record.send_delete(Write::new(1)).await.status, 409, "{record}");
        record.assert_stored(1, &record.original_value).await;
    }
}

#[actix_web::test]
async fn repeating_the_writes_of_a_deleted_record_does_not_restore_it() {
    let app = TestApp::start().await;

    for record in build_deletable_records(&app).await {
        let (save, delete) = (record.save_original().await, Write::new(2));
        record.send_delete(delete).await.expect_success();

        let repeated_delete = record.send_delete(delete).await;
        let repeated_save = record.send_save(save, &record.original_value).await;

        assert_eq!((repeated_delete.status, repeated_save.status), (204, 204), "{record}");
        record.assert_absent().await;
    }
}

#[actix_web::test]
async fn a_save_that_arrives_after_its_delete_stores_nothing() {
    let app = TestApp::start().await;

    for record in build_deletable_records(&app).await {
        record.send_delete(Write::new(2)).await.expect_success();

        let response = record.send_save(Write::new(1), &record.original_value).await;

        assert_eq!(response.status, 409, "{record}");
        record.assert_absent().await;
    }
}
