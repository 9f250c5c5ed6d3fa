//! The forms and people that the app offers when someone gives or requests feedback.

use actix_web::get;
use actix_web::web::{Data, Json, Query};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::auth::CurrentUser;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Page, PageQuery};
use crate::templates::questions::{Question, TemplateKind};
use crate::users::Role;
use crate::users::directory::{Person, find_people};

const MAX_CONTACT_COUNT: i64 = 6;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_on_demand_templates).service(list_feedback_contacts);
}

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
async fn list_on_demand_templates(
    user: CurrentUser,
    database: Data<Database>,
    filter: Query<OnDemandTemplateFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<OnDemandTemplate>>> {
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
    Ok(Json(page.build_page(templates, |template| (template.name.clone(), template.id))))
}

/// Lists the few people with whom the caller last shared an evaluation or a procedure: supervisors
/// for a trainee, and trainees for everyone else. Anonymous evaluations never count.
#[utoipa::path(tag = "evaluations", responses((status = OK, body = Page<Person>), ApiError))]
#[get("/feedback-contacts")]
async fn list_feedback_contacts(
    user: CurrentUser,
    database: Data<Database>,
) -> ApiResult<Json<Page<Person>>> {
    let contact_ids = sqlx::query_scalar!(
        "WITH shared_record AS (
             SELECT subject_id AS user_id, created_at
             FROM evaluations
             WHERE evaluator_id = $1 AND NOT is_anonymous
             UNION ALL
             SELECT evaluator_id, created_at
             FROM evaluations
             WHERE subject_id = $1 AND NOT is_anonymous
               AND (origin = 'request' OR status IN ('submitted', 'signed', 'acknowledged'))
             UNION ALL
             SELECT user_id, created_at
             FROM procedure_logs
             WHERE supervisor_id = $1 AND NOT is_imported
             UNION ALL
             SELECT supervisor_id, created_at
             FROM procedure_logs
             WHERE user_id = $1 AND NOT is_imported
         ), contact AS (
             SELECT user_id, max(created_at) AS shared_at FROM shared_record GROUP BY user_id
         )
         SELECT users.id
         FROM users
         WHERE id = ANY(ARRAY(SELECT user_id FROM contact))
           AND is_active AND ('trainee' = ANY(roles)) <> $2
         ORDER BY (SELECT shared_at FROM contact WHERE user_id = users.id) DESC, display_name
         LIMIT $3",
        user.id,
        user.has_role(Role::Trainee),
        MAX_CONTACT_COUNT
    )
    .fetch_all(&database.pool)
    .await?;

    let mut contacts = find_people(&database.pool, &user, &contact_ids).await?;
    contacts.sort_by_key(|contact| contact_ids.iter().position(|id| *id == contact.id));
    Ok(Json(Page::from(contacts)))
}
