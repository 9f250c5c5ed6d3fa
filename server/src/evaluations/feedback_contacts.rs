//! The people whom the app suggests when someone gives or requests feedback.

use actix_web::get;
use actix_web::web::Data;

use crate::auth::CurrentUser;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::pagination::Page;
use crate::users::Role;
use crate::users::directory::{Person, find_people};

const MAX_CONTACT_COUNT: i64 = 6;

/// Lists the few people with whom the caller last shared an evaluation or a procedure: supervisors
/// for a trainee, and trainees for everyone else. Anonymous evaluations never count.
#[utoipa::path(tag = "evaluations", responses((status = OK, body = Page<Person>), ApiError))]
#[get("/feedback-contacts")]
pub async fn list_feedback_contacts(
    user: CurrentUser,
    database: Data<Database>,
) -> ApiResult<Page<Person>> {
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
    Ok(Page::from(contacts))
}
