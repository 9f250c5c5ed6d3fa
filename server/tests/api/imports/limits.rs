use super::fixtures::{ROSTER_PATH, assert_message_contains, list_actions, preview_file};
use crate::support::TestApp;

const MAX_FILE_BYTES: usize = 5 * 1024 * 1024;

fn build_padded_roster(byte_count: usize) -> Vec<u8> {
    let mut file = b"username,name,role\nsam,Sam Okafor,trainee".to_vec();
    file.resize(byte_count, b' ');
    file
}

#[actix_web::test]
async fn accepts_a_file_of_exactly_the_size_limit() {
    let app = TestApp::start().await;

    let response = preview_file(&app, ROSTER_PATH, build_padded_roster(MAX_FILE_BYTES)).await;

    assert_eq!(list_actions(response), ["create"]);
}

#[actix_web::test]
async fn refuses_a_file_over_the_size_limit() {
    let app = TestApp::start().await;

    let response = preview_file(&app, ROSTER_PATH, build_padded_roster(MAX_FILE_BYTES + 1)).await;

    response.assert_error(413, "payload_too_large");
    assert_message_contains(&response.body, "5 MiB");
}
