//! Reads from the schedule who worked with whom on a rotation.

use actix_web::get;
use actix_web::web::{Data, Query};
use chrono::NaiveDate;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::rotation_assignment::{EvaluationPair, find_assigned_pairs};
use crate::auth::AdminUser;
use crate::database::{Database, Pool};
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Page, PageQuery, PageRequest};
use crate::validation::{check_field, validate_date, validate_date_order, validate_request};

/// The subject's name and id, then the evaluator's.
type SortKey = (String, Uuid, String, Uuid);

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum EvaluatorGroup {
    Faculty,
    Trainees,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct RotationPairFilter {
    rotation_id: Uuid,
    #[garde(custom(validate_date))]
    start_date: NaiveDate,
    /// Inclusive.
    #[garde(custom(validate_date))]
    end_date: NaiveDate,
    /// Who evaluates the other group.
    #[param(inline)]
    evaluators: EvaluatorGroup,
    /// The template to which `isAssigned` refers.
    template_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RotationPair {
    evaluator_id: Uuid,
    evaluator_name: String,
    subject_id: Uuid,
    subject_name: String,
    /// The dates in the range on which both were on the rotation.
    shared_day_count: i64,
    /// Always false if the caller is the subject.
    is_assigned: bool,
}

/// Pairs the program's trainees on a rotation with the faculty whose dates overlap theirs.
#[utoipa::path(
    tag = "evaluations",
    params(RotationPairFilter, PageQuery),
    responses((status = OK, body = Page<RotationPair>), ApiError)
)]
#[get("/admin/rotation-pairs")]
pub async fn list_rotation_pairs(
    admin: AdminUser,
    database: Data<Database>,
    filter: Query<RotationPairFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Page<RotationPair>> {
    validate_request(&*filter)?;
    check_field("endDate", validate_date_order(filter.start_date, filter.end_date))?;

    let pool = &database.pool;
    let mut pairs = find_pairs(pool, admin.program_id, &filter, &page.parse()?).await?;
    if let Some(template_id) = filter.template_id {
        let assigned_pairs =
            find_assigned_pairs(pool, admin.program_id, template_id, filter.end_date).await?;
        for pair in pairs.items.iter_mut().filter(|pair| pair.subject_id != admin.id) {
            let key =
                EvaluationPair { evaluator_id: pair.evaluator_id, subject_id: pair.subject_id };
            pair.is_assigned = assigned_pairs.contains_key(&key);
        }
    }
    Ok(pairs)
}

async fn find_pairs(
    pool: &Pool,
    program_id: Uuid,
    filter: &RotationPairFilter,
    page: &PageRequest<SortKey>,
) -> sqlx::Result<Page<RotationPair>> {
    let (subject_name, subject_id, evaluator_name, evaluator_id) =
        page.cursor.clone().unwrap_or_default();
    let pairs = sqlx::query_as!(
        RotationPair,
        r#"WITH member AS (
               SELECT users.id, users.display_name AS name, users.program_id,
                      'trainee' = ANY(users.roles) AS is_trainee,
                      range_agg(daterange(greatest(start_date, $3), least(end_date, $4), '[]')) AS dates
               FROM schedule_entries AS entry
               JOIN users ON users.id = entry.user_id AND users.is_active
               WHERE entry.program_id = $1 AND rotation_id = $2
                 AND end_date >= $3 AND start_date <= $4 AND end_at > $3::date - 1
                 AND users.roles && '{trainee,faculty}'
               GROUP BY users.id
           )
           SELECT evaluator.id AS "evaluator_id!", evaluator.name AS "evaluator_name!",
                  subject.id AS "subject_id!", subject.name AS "subject_name!",
                  (SELECT sum(upper(shared) - lower(shared))
                   FROM unnest(evaluator.dates * subject.dates) AS shared) AS "shared_day_count!",
                  false AS "is_assigned!"
           FROM member AS evaluator
           JOIN member AS subject
             ON subject.is_trainee <> evaluator.is_trainee AND subject.dates && evaluator.dates
           WHERE evaluator.is_trainee = $5 AND subject.program_id = $1
             AND (subject.name, subject.id, evaluator.name, evaluator.id) > ($6, $7, $8, $9)
           ORDER BY subject.name, subject.id, evaluator.name, evaluator.id
           LIMIT $10"#,
        program_id,
        filter.rotation_id,
        filter.start_date,
        filter.end_date,
        filter.evaluators == EvaluatorGroup::Trainees,
        subject_name,
        subject_id,
        evaluator_name,
        evaluator_id,
        page.row_limit
    )
    .fetch_all(pool)
    .await?;

    Ok(page.build_page(pairs, |pair| {
        (pair.subject_name.clone(), pair.subject_id, pair.evaluator_name.clone(), pair.evaluator_id)
    }))
}
