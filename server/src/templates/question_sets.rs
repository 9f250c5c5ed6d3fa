//! Stored lists of questions. A set never changes, and many evaluations share one.

use std::collections::HashMap;

use itertools::Itertools;
use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::questions::Question;

/// Questions by the id of their set.
pub type QuestionSets = HashMap<Uuid, Vec<Question>>;

/// Loads each set once, however often `question_set_ids` repeats it.
pub async fn load_question_sets(
    executor: impl PgExecutor<'_>,
    question_set_ids: impl Iterator<Item = Uuid>,
) -> sqlx::Result<QuestionSets> {
    let entries = sqlx::query!(
        r#"SELECT id, questions AS "questions: Json<Vec<Question>>"
           FROM question_sets
           WHERE id = ANY($1)"#,
        &question_set_ids.unique().collect_vec()
    )
    .map(|row| (row.id, row.questions.0))
    .fetch_all(executor)
    .await?;
    Ok(HashMap::from_iter(entries))
}

pub async fn insert_question_set(
    connection: &mut PgConnection,
    questions: &[Question],
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO question_sets (questions)
         VALUES ($1)
         RETURNING id",
        Json(questions) as _
    )
    .fetch_one(connection)
    .await
}
