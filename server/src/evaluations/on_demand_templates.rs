//! The forms that the app offers when someone gives or requests feedback.

use actix_web::get;
use actix_web::web::{Data, Query};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::auth::CurrentUser;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Page, PageQuery};
use crate::templates::questions::{Question, TemplateKind};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
struct OnDemandTemplateFilter {
    /// The trainee's program; the caller's by default.
    program_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OnDemandTemplate {
    id: Uuid,
    name: String,
    kind: TemplateKind,
    competency: Option<String>,
    /// Identifies this version of `questions`.
    question_set_id: Uuid,
    #[schema(value_type = Vec<Question>)]
    questions: sqlx::types::Json<Vec<Question>>,
}

/// Lists the on-demand templates of a program in the caller's institution, by name.
#[utoipa::path(
    tag = "evaluations",
    params(OnDemandTemplateFilter, PageQuery),
    responses((status = OK, body = Page<OnDemandTemplate>), ApiError)
)]
#[get("/on-demand-templates")]
pub async fn list_on_demand_templates(
    user: CurrentUser,
    database: Data<Database>,
    filter: Query<OnDemandTemplateFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Page<OnDemandTemplate>> {
    let page = page.parse::<(String, Uuid)>()?;
    let (after_name, after_id) = page.cursor.clone().unwrap_or_default();

    let templates = sqlx::query_as!(
        OnDemandTemplate,
        r#"SELECT template.id AS "id!", template.name AS "name!", kind AS "kind!: _", competency,
                  question_set_id AS "question_set_id!", questions AS "questions: _"
           FROM on_demand_templates AS template
           JOIN programs ON programs.id = program_id
           JOIN question_sets ON question_sets.id = question_set_id
           WHERE program_id = $1 AND institution_id = $2 AND (template.name, template.id) > ($3, $4)
           ORDER BY template.name, template.id
           LIMIT $5"#,
        filter.program_id.unwrap_or(user.program_id),
        user.institution_id,
        after_name,
        after_id,
        page.row_limit
    )
    .fetch_all(&database.pool)
    .await?;
    Ok(page.build_page(templates, |template| (template.name.clone(), template.id)))
}
