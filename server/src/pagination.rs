//! Keyset paging. A cursor is the sort key of the previous page's last item.

use actix_web::body::BoxBody;
use actix_web::http::header::ContentType;
use actix_web::{HttpRequest, HttpResponse, Responder};
use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use chrono::{DateTime, Utc};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const DEFAULT_PAGE_SIZE: i64 = 50;
const MAX_PAGE_SIZE: i64 = 200;

/// The sort key of a list that is ordered by an instant. The record's id breaks ties.
pub type InstantKey = (DateTime<Utc>, Uuid);

#[derive(Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// Page size; 50 by default.
    #[param(minimum = 1, maximum = 200)]
    pub limit: Option<i64>,
    /// The previous page's `nextCursor`.
    pub cursor: Option<String>,
}

impl PageQuery {
    /// Checks `limit` and decodes `cursor` as `Key`, the list's sort key.
    pub fn parse<Key: DeserializeOwned>(&self) -> ApiResult<PageRequest<Key>> {
        let page_size = self.limit.unwrap_or(DEFAULT_PAGE_SIZE);
        if !(1..=MAX_PAGE_SIZE).contains(&page_size) {
            return Err(ApiError::validation_failed(
                "limit",
                format!("Ask for 1 to {MAX_PAGE_SIZE} items at a time"),
                format!("limit {page_size} is outside 1..={MAX_PAGE_SIZE}"),
            ));
        }

        let cursor = self.cursor.as_deref().map(decode_cursor).transpose()?;
        Ok(PageRequest { cursor, row_limit: page_size + 1 })
    }
}

fn decode_cursor<Key: DeserializeOwned>(cursor: &str) -> ApiResult<Key> {
    BASE64_URL_SAFE_NO_PAD
        .decode(cursor)
        .ok()
        .and_then(|json| serde_json::from_slice(&json).ok())
        .ok_or_else(|| {
            ApiError::malformed_request("cursor is not a nextCursor of this list")
                .with_field("cursor")
        })
}

pub struct PageRequest<Key> {
    pub cursor: Option<Key>,
    /// The query's `LIMIT`: one above the page size, which shows whether a next page exists.
    pub row_limit: i64,
}

impl<Key: Serialize> PageRequest<Key> {
    pub fn build_page<T>(&self, mut rows: Vec<T>, get_key: impl Fn(&T) -> Key) -> Page<T> {
        let has_next_page = rows.len() as i64 >= self.row_limit;
        if !has_next_page {
            return Page::from(rows);
        }

        rows.truncate(self.row_limit as usize - 1);
        let next_cursor = rows
            .last()
            .map(|row| BASE64_URL_SAFE_NO_PAD.encode(serde_json::json!(get_key(row)).to_string()));
        Page { items: rows, next_cursor }
    }
}

impl<SortValue: Clone + Serialize> PageRequest<(SortValue, Uuid)> {
    /// For a list that selects its sort keys first, and then loads the records by id.
    pub fn build_id_page(&self, sort_keys: Vec<(SortValue, Uuid)>) -> Page<Uuid> {
        self.build_page(sort_keys, Clone::clone).map(|(_, id)| id)
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    pub next_cursor: Option<String>,
}

impl<T> Page<T> {
    pub fn map<Mapped>(self, convert: impl FnMut(T) -> Mapped) -> Page<Mapped> {
        Page { items: self.items.into_iter().map(convert).collect(), next_cursor: self.next_cursor }
    }

    pub fn with_items<Item>(self, items: Vec<Item>) -> Page<Item> {
        Page { items, next_cursor: self.next_cursor }
    }
}

/// Pages are the largest JSON responses, and sonic-rs encodes them faster than Actix's `Json`.
impl<T: Serialize> Responder for Page<T> {
    type Body = BoxBody;

    fn respond_to(self, _: &HttpRequest) -> HttpResponse {
        match sonic_rs::to_vec(&self) {
            Ok(body) => HttpResponse::Ok().content_type(ContentType::json()).body(body),
            Err(error) => HttpResponse::from_error(ApiError::internal(error)),
        }
    }
}

/// A complete list as its only page.
impl<T> From<Vec<T>> for Page<T> {
    fn from(items: Vec<T>) -> Self {
        Self { items, next_cursor: None }
    }
}
