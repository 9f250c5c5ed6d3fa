use std::collections::HashMap;

use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::FormTemplate;
use super::models::TemplateRequest;
use super::question_sets::insert_question_set;
use super::questions::{Question, SubcompetencySnapshot, TemplateKind};
use super::rules::TemplateContent;
use crate::error::{ApiError, ApiResult};
use crate::pagination::PageRequest;

/// Returns the templates in the order of their names.
pub async fn find_templates(
    executor: impl PgExecutor<'_>,
    template_ids: &[Uuid],
) -> sqlx::Result<Vec<FormTemplate>> {
    sqlx::query_as!(
        FormTemplate,
        r#"SELECT templates.id, program_id, name, kind AS "kind: _", competency, question_set_id,
                  questions AS "questions: _", requires_subject_signature, is_anonymous,
                  is_on_demand, is_archived, revision
           FROM templates
           JOIN question_sets ON question_sets.id = question_set_id
           WHERE templates.id = ANY($1)
           ORDER BY name, templates.id"#,
        template_ids
    )
    .fetch_all(executor)
    .await
}

/// Resolves the id in the request's `field` to an unarchived template of the program, or fails
/// with 422.
pub async fn resolve_template(
    executor: impl PgExecutor<'_>,
    program_id: Uuid,
    field: &str,
    template_id: Uuid,
) -> ApiResult<FormTemplate> {
    find_templates(executor, &[template_id])
        .await?
        .pop()
        .filter(|template| template.program_id == program_id && !template.is_archived)
        .ok_or_else(|| {
            let detail =
                format!("{field} {template_id} is not an active template of program {program_id}");
            ApiError::validation_failed(field, "This form is no longer available", detail)
        })
}

/// Returns a template of the program, archived or not, or fails with 404.
pub async fn get_template(
    executor: impl PgExecutor<'_>,
    program_id: Uuid,
    template_id: Uuid,
) -> ApiResult<FormTemplate> {
    find_templates(executor, &[template_id])
        .await?
        .pop()
        .filter(|template| template.program_id == program_id)
        .ok_or_else(|| ApiError::not_found("template", template_id))
}

pub async fn lock_template(
    connection: &mut PgConnection,
    program_id: Uuid,
    template_id: Uuid,
) -> ApiResult<FormTemplate> {
    sqlx::query_scalar!(
        "SELECT id
         FROM templates
         WHERE id = $1 AND program_id = $2
         FOR NO KEY UPDATE",
        template_id,
        program_id
    )
    .fetch_optional(&mut *connection)
    .await?;
    get_template(connection, program_id, template_id).await
}

pub async fn list_template_ids(
    executor: impl PgExecutor<'_>,
    program_id: Uuid,
    is_archived: bool,
    page: &PageRequest<(String, Uuid)>,
) -> sqlx::Result<Vec<Uuid>> {
    let (after_name, after_id) = page.cursor.clone().unwrap_or_default();
    sqlx::query_scalar!(
        "SELECT id
         FROM templates
         WHERE program_id = $1 AND is_archived = $5 AND (name, id) > ($2, $3)
         ORDER BY name, id
         LIMIT $4",
        program_id,
        after_name,
        after_id,
        page.row_limit,
        is_archived
    )
    .fetch_all(executor)
    .await
}

pub async fn load_subcompetency_snapshots(
    executor: impl PgExecutor<'_>,
    program_id: Uuid,
) -> sqlx::Result<HashMap<Uuid, SubcompetencySnapshot>> {
    let snapshots = sqlx::query!(
        "SELECT id, code, title, competency, level_descriptions
         FROM subcompetencies
         WHERE program_id = $1",
        program_id
    )
    .map(|row| {
        let snapshot = SubcompetencySnapshot {
            code: row.code,
            title: row.title,
            competency: row.competency,
            level_descriptions: row.level_descriptions,
        };
        (row.id, snapshot)
    })
    .fetch_all(executor)
    .await?;
    Ok(HashMap::from_iter(snapshots))
}

pub async fn insert_template(
    connection: &mut PgConnection,
    program_id: Uuid,
    request: &TemplateRequest,
    content: &TemplateContent,
) -> sqlx::Result<Uuid> {
    let question_set_id = insert_question_set(connection, &content.questions).await?;
    sqlx::query_scalar!(
        "INSERT INTO templates (program_id, name, kind, competency, question_set_id,
                                requires_subject_signature, is_anonymous, is_on_demand)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         RETURNING id",
        program_id,
        request.name.trim(),
        request.kind as TemplateKind,
        content.competency,
        question_set_id,
        request.requires_subject_signature,
        request.is_anonymous,
        request.is_on_demand
    )
    .fetch_one(connection)
    .await
}

pub async fn update_template(
    connection: &mut PgConnection,
    template: &FormTemplate,
    request: &TemplateRequest,
    content: &TemplateContent,
) -> sqlx::Result<()> {
    replace_questions(connection, template, &content.questions).await?;
    sqlx::query!(
        "UPDATE templates
         SET name = $2, competency = $3, requires_subject_signature = $4, is_anonymous = $5,
             is_on_demand = $6, revision = revision + 1
         WHERE id = $1",
        template.id,
        request.name.trim(),
        content.competency,
        request.requires_subject_signature,
        request.is_anonymous,
        request.is_on_demand
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Points the template to a new question set. Existing assignments keep the previous one.
async fn replace_questions(
    connection: &mut PgConnection,
    template: &FormTemplate,
    questions: &[Question],
) -> sqlx::Result<()> {
    if template.questions.0 == questions {
        return Ok(());
    }

    let question_set_id = insert_question_set(connection, questions).await?;
    sqlx::query!(
        "UPDATE templates
         SET question_set_id = $2
         WHERE id = $1",
        template.id,
        question_set_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn set_archived(
    connection: &mut PgConnection,
    template_id: Uuid,
    is_archived: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE templates
         SET is_archived = $2
         WHERE id = $1",
        template_id,
        is_archived
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Copies the current text of the program's subcompetencies into the templates that link to them.
pub async fn refresh_subcompetency_snapshots(
    connection: &mut PgConnection,
    program_id: Uuid,
) -> sqlx::Result<()> {
    let template_ids = sqlx::query_scalar!(
        "SELECT id
         FROM templates
         WHERE program_id = $1
         ORDER BY id
         FOR NO KEY UPDATE",
        program_id
    )
    .fetch_all(&mut *connection)
    .await?;
    let snapshots = load_subcompetency_snapshots(&mut *connection, program_id).await?;

    for template in find_templates(&mut *connection, &template_ids).await? {
        let mut questions = template.questions.0.clone();
        for question in &mut questions {
            question.subcompetency =
                question.subcompetency_id.and_then(|id| snapshots.get(&id)).cloned();
        }
        replace_questions(connection, &template, &questions).await?;
    }
    Ok(())
}
