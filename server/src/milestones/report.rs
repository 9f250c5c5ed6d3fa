//! Loads the evaluations behind a person's milestone report.

use std::collections::HashMap;

use itertools::Itertools;
use sqlx::types::Json;
use uuid::Uuid;

use super::models::MilestoneReport;
use super::periods::ReviewPeriod;
use super::rules::{RatedEvaluation, compute_periods};
use super::self_assessments::find_unfinished_id;
use super::subcompetencies::list_program_subcompetencies;
use crate::auth::CurrentUser;
use crate::database::Pool;
use crate::templates::questions::Answers;
use crate::users::directory::Person;

/// The caller has checked that `viewer` may read the records of `subject`. Anonymous evaluations
/// are left out when they are the same person.
pub async fn load_milestone_report(
    pool: &Pool,
    viewer: &CurrentUser,
    subject: &Person,
) -> sqlx::Result<MilestoneReport> {
    let is_own_report = viewer.id == subject.id;
    let current_period = ReviewPeriod::get_current(viewer.time_zone);
    let evaluations = list_rated_evaluations(pool, viewer.id, subject.id).await?;

    let mut subcompetencies = list_program_subcompetencies(pool, subject.program_id).await?;
    subcompetencies.retain(|subcompetency| {
        !subcompetency.is_archived
            || evaluations.iter().any(|evaluation| {
                evaluation.answers_by_subcompetency.contains_key(&subcompetency.id)
            })
    });

    let unfinished_self_assessment_id = if is_own_report {
        find_unfinished_id(pool, subject.id, current_period).await?
    } else {
        None
    };

    Ok(MilestoneReport {
        subject: subject.clone(),
        periods: compute_periods(&subcompetencies, &evaluations, current_period),
        subcompetencies,
        unfinished_self_assessment_id,
    })
}

/// Ordered by submission.
async fn list_rated_evaluations(
    pool: &Pool,
    viewer_id: Uuid,
    subject_id: Uuid,
) -> sqlx::Result<Vec<RatedEvaluation>> {
    let rows = sqlx::query!(
        r#"SELECT evaluations.id, kind = 'self' AS "is_self_assessment!", is_anonymous, observed_on,
                  question_set_id, answers AS "answers: Json<Answers>"
           FROM evaluations
           JOIN users AS evaluator ON evaluator.id = evaluator_id
           WHERE subject_id = $1 AND status IN ('submitted', 'signed', 'acknowledged')
             AND (kind = 'self' OR 'faculty' = ANY(evaluator.roles))
             AND NOT (is_anonymous AND subject_id = $2)
           ORDER BY submitted_at, evaluations.id"#,
        subject_id,
        viewer_id
    )
    .fetch_all(pool)
    .await?;

    let question_set_ids = rows.iter().map(|row| row.question_set_id).unique().collect_vec();
    let subcompetency_ids = load_subcompetency_ids(pool, &question_set_ids).await?;

    Ok(rows
        .into_iter()
        .map(|row| RatedEvaluation {
            id: row.id,
            period: ReviewPeriod::from_date(row.observed_on),
            is_self_assessment: row.is_self_assessment,
            is_anonymous: row.is_anonymous,
            answers_by_subcompetency: row
                .answers
                .0
                .into_iter()
                .filter_map(|(question_id, answer)| {
                    Some((*subcompetency_ids.get(&question_id)?, answer))
                })
                .into_group_map(),
        })
        .filter(|evaluation| !evaluation.answers_by_subcompetency.is_empty())
        .collect())
}

/// Returns the subcompetency id of each linked question in the sets, by question id.
async fn load_subcompetency_ids(
    pool: &Pool,
    question_set_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Uuid>> {
    let links = sqlx::query!(
        r#"SELECT question.id AS "question_id!", question."subcompetencyId" AS "subcompetency_id!"
           FROM question_sets
           CROSS JOIN jsonb_to_recordset(questions) AS question (id uuid, "subcompetencyId" uuid)
           WHERE question_sets.id = ANY($1) AND question."subcompetencyId" IS NOT NULL"#,
        question_set_ids
    )
    .map(|row| (row.question_id, row.subcompetency_id))
    .fetch_all(pool)
    .await?;
    Ok(HashMap::from_iter(links))
}
