use std::collections::BTreeSet;

use precepta_server::http::routes::build_openapi_document;

#[test]
fn every_operation_has_an_access_row() {
    let access_rows = [
        crate::auth::access::list_access_rows(),
        crate::conferences::access::list_access_rows(),
        crate::documents::access::list_access_rows(),
        crate::duty_hours::access::list_access_rows(),
        crate::evaluations::access::list_access_rows(),
        crate::exports::access::list_access_rows(),
        crate::imports::access::list_access_rows(),
        crate::learning::access::list_access_rows(),
        crate::live::access::list_access_rows(),
        crate::logs::access::list_access_rows(),
        crate::mail::access::list_access_rows(),
        crate::messages::access::list_access_rows(),
        crate::milestones::access::list_access_rows(),
        crate::notifications::access::list_access_rows(),
        crate::platform::access::list_access_rows(),
        crate::quizzes::access::list_access_rows(),
        crate::schedules::access::list_access_rows(),
        crate::summaries::access::list_access_rows(),
        crate::tasks::access::list_access_rows(),
        crate::templates::access::list_access_rows(),
        crate::users::access::list_access_rows(),
    ];
    let covered_operations: BTreeSet<String> =
        access_rows.iter().flatten().map(|row| row.operation.to_owned()).collect();

    let documented_operations = list_documented_operations();

    let mismatches: Vec<_> =
        documented_operations.symmetric_difference(&covered_operations).collect();
    assert!(mismatches.is_empty(), "operations without a row, or rows without one: {mismatches:?}");
}

fn list_documented_operations() -> BTreeSet<String> {
    let document = serde_json::to_value(build_openapi_document()).unwrap();

    let mut operations = BTreeSet::new();
    for (path, path_item) in document["paths"].as_object().unwrap() {
        for method in path_item.as_object().unwrap().keys() {
            operations.insert(format!("{} {path}", method.to_uppercase()));
        }
    }
    operations
}
