use reqwest::Method;
use reqwest::header::{CONTENT_TYPE, HeaderMap, HeaderName, HeaderValue};
use reqwest::multipart::{Form, Part};
use serde_json::Value;
use uuid::Uuid;

enum RequestBody {
    Empty,
    Bytes { content_type: &'static str, bytes: Vec<u8> },
    Multipart(Form),
}

pub struct TestRequest {
    pub method: Method,
    pub path: String,
    headers: HeaderMap,
    body: RequestBody,
}

impl TestRequest {
    pub fn new(method: Method, path: &str) -> Self {
        Self { method, path: path.to_owned(), headers: HeaderMap::new(), body: RequestBody::Empty }
    }

    pub fn get(path: &str) -> Self {
        Self::new(Method::GET, path)
    }

    pub fn post(path: &str, body: Value) -> Self {
        Self::new(Method::POST, path).with_json(body)
    }

    /// Posts `part` as the form field `file`.
    pub fn upload(path: &str, part: Part) -> Self {
        Self::new(Method::POST, path).with_multipart(Form::new().part("file", part))
    }

    pub fn with_header(mut self, name: HeaderName, value: &str) -> Self {
        self.headers.insert(name, HeaderValue::from_bytes(value.as_bytes()).unwrap());
        self
    }

    pub fn with_json(self, body: Value) -> Self {
        self.with_bytes("application/json", body.to_string().into_bytes())
    }

    pub fn with_bytes(self, content_type: &'static str, bytes: Vec<u8>) -> Self {
        Self { body: RequestBody::Bytes { content_type, bytes }, ..self }
    }

    pub fn with_multipart(self, form: Form) -> Self {
        Self { body: RequestBody::Multipart(form), ..self }
    }

    pub async fn send(self, base_url: &str, access_token: Option<&str>) -> TestResponse {
        let client = reqwest::Client::builder().no_proxy().build().unwrap();
        let mut request =
            client.request(self.method, format!("{base_url}{}", self.path)).headers(self.headers);
        if let Some(access_token) = access_token {
            request = request.bearer_auth(access_token);
        }
        request = match self.body {
            RequestBody::Empty => request,
            RequestBody::Bytes { content_type, bytes } => {
                request.header(CONTENT_TYPE, content_type).body(bytes)
            }
            RequestBody::Multipart(form) => request.multipart(form),
        };

        let response = request.send().await.unwrap();
        let status = response.status().as_u16();
        let headers = response.headers().clone();
        let bytes = response.bytes().await.unwrap().to_vec();
        TestResponse {
            status,
            headers,
            body: serde_json::from_slice(&bytes).unwrap_or_default(),
            bytes,
        }
    }
}

pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    /// `Null` unless the response is JSON.
    pub body: Value,
    pub bytes: Vec<u8>,
}

impl TestResponse {
    /// Asserts a 2xx status and returns the body.
    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(
            self.status < 300,
            "status {}: {}",
            self.status,
            String::from_utf8_lossy(&self.bytes)
        );
        self.body
    }

    /// Asserts a 2xx status and returns the list's items.
    #[track_caller]
    pub fn expect_items(self) -> Vec<Value> {
        self.expect_success()["items"].as_array().unwrap().clone()
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        let actual = (self.status, self.body["code"].as_str());
        assert_eq!(actual, (expected_status, Some(expected_code)), "body: {}", self.body);
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, expected_field: &str) {
        self.assert_error(422, "validation_failed");
        assert_eq!(self.body["field"], expected_field);
    }
}

/// For concurrent requests, of which any one may be the first.
pub fn sort_statuses<const COUNT: usize>(responses: [TestResponse; COUNT]) -> [u16; COUNT] {
    let mut statuses = responses.map(|response| response.status);
    statuses.sort();
    statuses
}

#[track_caller]
pub fn parse_id(record: &Value) -> Uuid {
    record["id"].as_str().unwrap().parse().unwrap()
}

/// Returns the object `defaults` with the properties of `overrides` set on it.
pub fn merge_json(mut defaults: Value, overrides: Value) -> Value {
    defaults.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    defaults
}
