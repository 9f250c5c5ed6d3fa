//! Assigns the evaluations of a whole rotation block at once.

use std::collections::HashMap;

use actix_web::post;
use actix_web::web::Data;
use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use itertools::Itertools;
use serde::Deserialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::assignment::{Assignment, assign_evaluations, build_evaluation, format_title};
use super::models::{EvaluationOrigin, EvaluationSummary};
use super::queries;
use crate::audit::{self, Action};
use crate::auth::AdminUser;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::pagination::Page;
use crate::schedules::resolve_rotation;
use crate::templates::queries::resolve_template;
use crate::templates::questions::TemplateKind;
use crate::users::directory::resolve_people;
use crate::validation::{
    ValidJson, check_field, require, validate_date, validate_ids, validate_instant,
};

#[derive(Clone, Copy, PartialEq, Eq, Hash, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EvaluationPair {
    pub evaluator_id: Uuid,
    pub subject_id: Uuid,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct RotationAssignmentRequest {
    rotation_id: Uuid,
    /// The block's last date, which becomes `observedOn`.
    #[garde(custom(validate_date))]
    end_date: NaiveDate,
    template_id: Uuid,
    #[garde(custom(validate_instant))]
    due_at: DateTime<Utc>,
    #[garde(custom(validate_ids))]
    pairs: Vec<EvaluationPair>,
}

/// Assigns one evaluation per pair. A pair that already has this template for `endDate` keeps its
/// evaluation, whatever the due date.
#[utoipa::path(
    tag = "evaluations",
    request_body = RotationAssignmentRequest,
    responses((status = OK, body = Page<EvaluationSummary>), ApiError)
)]
#[post("/admin/rotation-evaluations")]
pub async fn assign_rotation_evaluations(
    admin: AdminUser,
    database: Data<Database>,
    request: ValidJson<RotationAssignmentRequest>,
) -> ApiResult<Page<EvaluationSummary>> {
    let RotationAssignmentRequest { rotation_id, end_date, template_id, due_at, pairs } = request.0;
    let program_id = admin.program_id;
    let pairs = pairs.into_iter().unique().collect_vec();

    let template = resolve_template(&database.pool, program_id, "templateId", template_id).await?;
    let is_about_others = matches!(template.kind, TemplateKind::Evaluation | TemplateKind::Focused);
    check_field(
        "templateId",
        require(is_about_others, "Choose a form that evaluates another person"),
    )?;
    let user_ids =
        pairs.iter().flat_map(|pair| [pair.evaluator_id, pair.subject_id]).unique().collect_vec();
    let people = resolve_people(&database.pool, &admin, "pairs", &user_ids).await?;
    let people: HashMap<_, _> = people.iter().map(|person| (person.id, person)).collect();

    let mut transaction = database.begin().await?;
    // The rotation's lock makes concurrent assignments see each other's pairs.
    let rotation = resolve_rotation(&mut transaction, program_id, rotation_id).await?;
    let mut ids_by_pair =
        find_assigned_pairs(&mut *transaction, program_id, template_id, end_date).await?;
    let evaluations: Vec<_> = pairs
        .iter()
        .filter(|pair| !ids_by_pair.contains_key(pair))
        .map(|pair| {
            build_evaluation(&template, people[&pair.evaluator_id], Some(people[&pair.subject_id]))
        })
        .try_collect()
        .map_err(|error| error.with_field("pairs"))?;

    let assignment = Assignment {
        template: &template,
        title: &format_title(&template, Some(&rotation.name)),
        origin: EvaluationOrigin::Assignment,
        due_at,
        observed_on: end_date,
        conference_id: None,
    };
    let created_ids = assign_evaluations(&mut transaction, &assignment, &evaluations).await?;
    audit::insert_events(&mut transaction, &admin, Action::AssignEvaluation, &created_ids).await?;

    ids_by_pair = find_assigned_pairs(&mut *transaction, program_id, template_id, end_date).await?;
    let ids = pairs.iter().filter_map(|pair| ids_by_pair.get(pair).copied()).collect_vec();
    let summaries = queries::find_summaries(&mut *transaction, &admin, &ids).await?;
    transaction.commit().await?;
    Ok(Page::from(summaries))
}

/// Returns the evaluation id of each pair that was assigned the template for `observed_on`.
pub async fn find_assigned_pairs(
    executor: impl PgExecutor<'_>,
    program_id: Uuid,
    template_id: Uuid,
    observed_on: NaiveDate,
) -> sqlx::Result<HashMap<EvaluationPair, Uuid>> {
    let entries = sqlx::query!(
        r#"SELECT id, evaluator_id, subject_id AS "subject_id!"
           FROM evaluations
           WHERE program_id = $1 AND template_id = $2 AND observed_on = $3
             AND origin = 'assignment' AND status <> 'voided' AND subject_id IS NOT NULL"#,
        program_id,
        template_id,
        observed_on
    )
    .map(|row| {
        (EvaluationPair { evaluator_id: row.evaluator_id, subject_id: row.subject_id }, row.id)
    })
    .fetch_all(executor)
    .await?;
    Ok(HashMap::from_iter(entries))
}
