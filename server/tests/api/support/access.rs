//! Rows of the access table: the status that each kind of caller gets from an operation.

use std::rc::Rc;

use futures_util::future::LocalBoxFuture;

use super::{TestApp, TestRequest};

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct ExpectedStatuses {
    pub signed_out: u16,
    pub trainee: u16,
    pub peer: u16,
    pub faculty: u16,
    pub nurse: u16,
    pub staff: u16,
    pub admin: u16,
    pub other_program_admin: u16,
    pub other_institution_admin: u16,
}

impl ExpectedStatuses {
    pub fn for_everyone(status: u16) -> Self {
        Self {
            signed_out: status,
            trainee: status,
            peer: status,
            faculty: status,
            nurse: status,
            staff: status,
            admin: status,
            other_program_admin: status,
            other_institution_admin: status,
        }
    }

    pub fn for_signed_in(status: u16) -> Self {
        Self { signed_out: 401, ..Self::for_everyone(status) }
    }

    /// For an operation under `/admin`. `foreign_status` is for the two outside administrators.
    pub fn for_admins(own_status: u16, foreign_status: u16) -> Self {
        Self {
            admin: own_status,
            other_program_admin: foreign_status,
            other_institution_admin: foreign_status,
            ..Self::for_signed_in(403)
        }
    }
}

type RequestBuilder = Box<dyn Fn(&TestApp) -> LocalBoxFuture<'_, TestRequest>>;

pub struct AccessRow {
    /// As in the OpenAPI document, such as `GET /evaluations/{id}`.
    pub operation: &'static str,
    expected: ExpectedStatuses,
    build_request: RequestBuilder,
}

impl AccessRow {
    /// `build_request` runs once per caller, so each caller can get a fresh record.
    pub fn new(
        operation: &'static str,
        expected: ExpectedStatuses,
        build_request: impl AsyncFn(&TestApp) -> TestRequest + 'static,
    ) -> Self {
        let build_request = Rc::new(build_request);
        let build_request: RequestBuilder = Box::new(move |app| {
            let build_request = build_request.clone();
            Box::pin(async move { build_request(app).await })
        });
        Self { operation, expected, build_request }
    }

    /// For an operation that needs no parameter and no body.
    pub fn without_input(operation: &'static str, expected: ExpectedStatuses) -> Self {
        let (method, path) = operation.split_once(' ').unwrap();
        Self::new(operation, expected, async move |_| {
            TestRequest::new(method.parse().unwrap(), path)
        })
    }

    async fn get_status(&self, app: &TestApp, access_token: Option<&str>) -> u16 {
        let request = (self.build_request)(app).await;
        assert!(
            self.matches_request(&request),
            "{} does not match {}",
            request.path,
            self.operation
        );
        request.send(&app.base_url, access_token).await.status
    }

    fn matches_request(&self, request: &TestRequest) -> bool {
        let actual = format!("{} {}", request.method, request.path.split('?').next().unwrap());
        let mut segment_pairs = self.operation.split('/').zip(actual.split('/'));

        self.operation.split('/').count() == actual.split('/').count()
            && segment_pairs
                .all(|(pattern, segment)| pattern == segment || pattern.starts_with('{'))
    }
}

pub async fn assert_access_rows(rows: Vec<AccessRow>) {
    for row in rows {
        let app = TestApp::start().await;
        let get_user_status =
            async |user: &super::TestUser| row.get_status(&app, Some(&user.access_token)).await;

        let actual = ExpectedStatuses {
            signed_out: row.get_status(&app, None).await,
            trainee: get_user_status(&app.trainee).await,
            peer: get_user_status(&app.peer).await,
            faculty: get_user_status(&app.faculty).await,
            nurse: get_user_status(&app.nurse).await,
            staff: get_user_status(&app.staff).await,
            admin: get_user_status(&app.admin).await,
            other_program_admin: get_user_status(&app.other_program_admin).await,
            other_institution_admin: get_user_status(&app.other_institution_admin).await,
        };

        assert_eq!(actual, row.expected, "{}", row.operation);
    }
}
