use crate::support::access::AccessRow;

pub fn list_access_rows() -> Vec<AccessRow> {
    vec![]
}
