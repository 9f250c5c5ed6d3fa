//! One review period of one trainee, for the semi-annual review.

use std::iter::successors;

use actix_web::get;
use actix_web::web::{Data, Json, Query};
use chrono::{Days, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::anonymous::load_anonymous_summaries;
use super::evaluation_results::{
    EvaluationComment, aggregate_scores, list_comments, list_named_evaluations,
};
use super::question_results::TemplateResults;
use super::trainee_queries::{self as queries, DutyTotals, QuizScore};
use crate::auth::CurrentUser;
use crate::conferences::{AttendanceRate, load_attendance_rates};
use crate::database::{Database, Pool};
use crate::date_ranges::TimeBounds;
use crate::duty_hours::{Violation, list_user_violations};
use crate::error::{ApiError, ApiResult};
use crate::logs::competency::{CompetencyReport, list_competency_reports};
use crate::milestones::subcompetencies::Subcompetency;
use crate::milestones::{MilestonePeriod, ReviewPeriod, load_period_milestones};
use crate::templates::question_sets::load_question_sets;
use crate::time_zones::{get_end_of_day, get_local_date, get_start_of_day};
use crate::users::directory::{Person, authorize_record_owner};
use crate::validation::{check_field, validate_date};

/// A period is reviewed in the weeks after it ends, so it stays the default for this long.
const DEFAULT_PERIOD_DELAY: Days = Days::new(60);

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct TraineeSummaryFilter {
    /// The caller by default.
    user_id: Option<Uuid>,
    /// Any date in the review period. Defaults to 60 days ago, or to the trainee's first record.
    date: Option<NaiveDate>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SummaryPeriod {
    start_date: NaiveDate,
    end_date: NaiveDate,
}

impl From<ReviewPeriod> for SummaryPeriod {
    fn from(ReviewPeriod { start_date, end_date }: ReviewPeriod) -> Self {
        Self { start_date, end_date }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TraineeSummary {
    trainee: Person,
    period: SummaryPeriod,
    /// Every period since the trainee's first record, newest first.
    periods: Vec<SummaryPeriod>,
    subcompetencies: Vec<Subcompetency>,
    milestones: Option<MilestonePeriod>,
    evaluation_count: usize,
    scores: Vec<TemplateResults>,
    comments: Vec<EvaluationComment>,
    /// Of all periods: a split by date could identify an author.
    anonymous_summaries: Vec<TemplateResults>,
    /// Of all periods, because a threshold is for the whole training.
    procedures: Vec<CompetencyReport>,
    duty_totals: DutyTotals,
    /// Those that overlap the period and still hold.
    violations: Vec<Violation>,
    attendance: AttendanceRate,
    quizzes: Vec<QuizScore>,
}

/// Returns a trainee's results in one review period. The trainee and their administrators get the
/// same summary, so a copy can be handed over without revealing anonymous answers.
#[utoipa::path(
    tag = "summaries",
    params(TraineeSummaryFilter),
    responses((status = OK, body = TraineeSummary), ApiError)
)]
#[get("/trainee-summary")]
pub async fn get_trainee_summary(
    user: CurrentUser,
    database: Data<Database>,
    filter: Query<TraineeSummaryFilter>,
) -> ApiResult<Json<TraineeSummary>> {
    check_field("date", filter.date.iter().try_for_each(|date| validate_date(date, &())))?;
    let trainee =
        authorize_record_owner(&database.pool, &user, filter.user_id.unwrap_or(user.id)).await?;

    Ok(Json(load_summary(&database.pool, &user, trainee, filter.date).await?))
}

async fn load_summary(
    pool: &Pool,
    user: &CurrentUser,
    trainee: Person,
    date: Option<NaiveDate>,
) -> sqlx::Result<TraineeSummary> {
    let today = get_local_date(Utc::now(), user.time_zone);
    let first_date = queries::get_first_record_date(pool, trainee.id, user.time_zone).await?;
    let period =
        ReviewPeriod::from_date(date.unwrap_or(first_date.max(today - DEFAULT_PERIOD_DELAY)));
    let bounds = TimeBounds {
        start: Some(get_start_of_day(period.start_date, user.time_zone)),
        end: Some(get_end_of_day(period.end_date, user.time_zone)),
    };

    // The slowest parts run at once, which leaves the other connections of the pool free.
    let ((subcompetencies, milestones), anonymous_summaries, procedures) = tokio::try_join!(
        load_period_milestones(pool, &trainee, period, ReviewPeriod::from_date(today)),
        load_anonymous_summaries(pool, trainee.id),
        list_competency_reports(pool, trainee.id),
    )?;
    let attendance = load_attendance_rates(
        &mut *pool.acquire().await?,
        trainee.program_id,
        &[trainee.id],
        bounds,
    )
    .await?
    .remove(0);
    let evaluations = list_named_evaluations(pool, trainee.id, period).await?;
    let question_set_ids = evaluations.iter().map(|evaluation| evaluation.question_set_id);
    let question_sets = load_question_sets(pool, question_set_ids).await?;

    Ok(TraineeSummary {
        period: period.into(),
        periods: list_periods(first_date, today),
        subcompetencies,
        milestones,
        evaluation_count: evaluations.len(),
        scores: aggregate_scores(&evaluations, &question_sets),
        comments: evaluations
            .iter()
            .flat_map(|evaluation| list_comments(evaluation, &question_sets))
            .collect(),
        anonymous_summaries,
        procedures,
        duty_totals: queries::load_duty_totals(pool, trainee.id, bounds).await?,
        violations: list_period_violations(pool, user, trainee.id, period).await?,
        attendance,
        quizzes: queries::list_quiz_scores(pool, trainee.id, bounds).await?,
        trainee,
    })
}

fn list_periods(first_date: NaiveDate, today: NaiveDate) -> Vec<SummaryPeriod> {
    let get_previous = |period: &ReviewPeriod| {
        (period.start_date > first_date)
            .then(|| ReviewPeriod::from_date(period.start_date - Days::new(1)))
    };
    successors(Some(ReviewPeriod::from_date(today)), get_previous)
        .map(SummaryPeriod::from)
        .collect()
}

async fn list_period_violations(
    pool: &Pool,
    user: &CurrentUser,
    trainee_id: Uuid,
    period: ReviewPeriod,
) -> sqlx::Result<Vec<Violation>> {
    let mut violations =
        list_user_violations(&mut *pool.acquire().await?, user, trainee_id).await?;
    violations.retain(|Violation { finding, is_resolved, .. }| {
        !is_resolved
            && finding.period_start <= period.end_date
            && finding.period_end >= period.start_date
    });
    Ok(violations)
}
