//! Loads the evaluations behind a person's milestone report.

use itertools::Itertools;
use sqlx::types::Json;
use uuid::Uuid;

use super::models::{MilestonePeriod, MilestoneReport};
use super::periods::ReviewPeriod;
use super::rules::{RatedEvaluation, compute_periods};
use super::self_assessments::find_unfinished_id;
use super::subcompetencies::{Subcompetency, list_program_subcompetencies};
use crate::auth::CurrentUser;
use crate::database::Pool;
use crate::templates::question_sets::load_question_sets;
use crate::templates::questions::Answers;
use crate::users::directory::Person;

/// The caller has checked that `viewer` may read the records of `subject`. Anonymous evaluations
/// are left out when they are the same person.
pub async fn load_milestone_report(
    pool: &Pool,
    viewer: &CurrentUser,
    subject: &Person,
) -> sqlx::Result<MilestoneReport> {
    let current_period = ReviewPeriod::get_current(viewer.time_zone);
    let mut subcompetencies = list_program_subcompetencies(pool, subject.program_id).await?;
    let evaluations = list_rated_evaluations(pool, viewer.id, subject.id, None).await?;
    retain_active_or_rated(&mut subcompetencies, &evaluations);

    let unfinished_self_assessment_id = if viewer.id == subject.id {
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

/// Returns the subcompetencies of the report that `subject` sees, and its entry for `period`.
pub async fn load_period_milestones(
    pool: &Pool,
    subject: &Person,
    period: ReviewPeriod,
    current_period: ReviewPeriod,
) -> sqlx::Result<(Vec<Subcompetency>, Option<MilestonePeriod>)> {
    let mut subcompetencies = list_program_subcompetencies(pool, subject.program_id).await?;

    // The other periods decide only which archived subcompetencies are listed.
    let has_archived = subcompetencies.iter().any(|subcompetency| subcompetency.is_archived);
    let period_filter = (!has_archived).then_some(period);
    let evaluations = list_rated_evaluations(pool, subject.id, subject.id, period_filter).await?;
    retain_active_or_rated(&mut subcompetencies, &evaluations);

    let milestones = compute_periods(&subcompetencies, &evaluations, current_period)
        .into_iter()
        .find(|rated_period| rated_period.start_date == period.start_date);
    Ok((subcompetencies, milestones))
}

fn retain_active_or_rated(
    subcompetencies: &mut Vec<Subcompetency>,
    evaluations: &[RatedEvaluation],
) {
    subcompetencies.retain(|subcompetency| {
        !subcompetency.is_archived
            || evaluations.iter().any(|evaluation| {
                evaluation.answers_by_subcompetency.contains_key(&subcompetency.id)
            })
    });
}

/// Ordered by submission.
async fn list_rated_evaluations(
    pool: &Pool,
    viewer_id: Uuid,
    subject_id: Uuid,
    period: Option<ReviewPeriod>,
) -> sqlx::Result<Vec<RatedEvaluation>> {
    let rows = sqlx::query!(
        r#"SELECT evaluations.id, kind = 'self' AS "is_self_assessment!", is_anonymous, observed_on,
                  question_set_id, answers AS "answers: Json<Answers>"
           FROM evaluations
           JOIN users AS evaluator ON evaluator.id = evaluator_id
           WHERE subject_id = $1 AND status IN ('submitted', 'signed', 'acknowledged')
             AND (kind = 'self' OR 'faculty' = ANY(evaluator.roles))
             AND NOT (is_anonymous AND subject_id = $2)
             AND observed_on BETWEEN coalesce($3::date, '-infinity') AND coalesce($4::date, 'infinity')
           ORDER BY submitted_at, evaluations.id"#,
        subject_id,
        viewer_id,
        period.map(|period| period.start_date),
        period.map(|period| period.end_date)
    )
    .fetch_all(pool)
    .await?;

    let question_sets =
        load_question_sets(pool, rows.iter().map(|row| row.question_set_id)).await?;

    Ok(rows
        .into_iter()
        .map(|row| RatedEvaluation {
            id: row.id,
            period: ReviewPeriod::from_date(row.observed_on),
            is_self_assessment: row.is_self_assessment,
            is_anonymous: row.is_anonymous,
            answers_by_subcompetency: question_sets[&row.question_set_id]
                .iter()
                .filter_map(|question| {
                    Some((question.subcompetency_id?, row.answers.get(&question.id)?.clone()))
                })
                .into_group_map(),
        })
        .filter(|evaluation| !evaluation.answers_by_subcompetency.is_empty())
        .collect())
}
