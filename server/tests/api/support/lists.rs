//! Reads the API's paged lists.

use serde_json::Value;
use uuid::Uuid;

use super::{TestUser, parse_id};

impl TestUser {
    pub async fn list_ids(&self, path: &str) -> Vec<Uuid> {
        self.get(path).await.expect_items().iter().map(parse_id).collect()
    }

    /// Returns the property `name` of each item of the list at `path`.
    pub async fn list_values(&self, path: &str, name: &str) -> Vec<Value> {
        self.get(path).await.expect_items().iter().map(|item| item[name].clone()).collect()
    }

    /// Reads the whole list in pages of one item, so that each item but the first needs a cursor.
    pub async fn list_by_cursor(&self, path: &str) -> Vec<Value> {
        let separator = if path.contains('?') { '&' } else { '?' };
        let first_path = format!("{path}{separator}limit=1");

        let mut items = Vec::new();
        let mut page = self.get(&first_path).await.expect_success();
        loop {
            assert!(!items.contains(&page["items"][0]), "{path} repeats {}", page["items"][0]);
            items.extend_from_slice(page["items"].as_array().unwrap());
            let Some(cursor) = page["nextCursor"].as_str() else { return items };
            page = self.get(&format!("{first_path}&cursor={cursor}")).await.expect_success();
        }
    }

    pub async fn list_ids_by_cursor(&self, path: &str) -> Vec<Uuid> {
        self.list_by_cursor(path).await.iter().map(parse_id).collect()
    }
}
