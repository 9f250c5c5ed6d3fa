//! The append-only record of sign-ins, signatures, reviews and administrative changes.

use serde::Serialize;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::auth::CurrentUser;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Action {
    SignIn,
    SetPassword,
    ChangePassword,
    ResetPassword,
    RequestPasswordReset,
    RevealSetupCode,
    ChangeEmail,

    CreateProgram,
    CreateUser,
    UpdateUser,
    DeactivateUser,
    ReactivateUser,
    InviteUser,
    AdvanceAcademicYear,
    AdvanceTrainee,
    GraduateTrainee,

    CreateTemplate,
    UpdateTemplate,
    ArchiveTemplate,
    RestoreTemplate,
    CreateSubcompetency,
    UpdateSubcompetency,

    AssignEvaluation,
    RequestEvaluation,
    SubmitEvaluation,
    DeclineEvaluation,
    SignEvaluation,
    AcknowledgeEvaluation,
    FlagEvaluation,
    UnflagEvaluation,
    ReturnEvaluation,
    VoidEvaluation,
    ChangeEvaluationDueDate,
    SendReminder,

    AssignQuiz,
    DeleteQuizAssignment,
    CreateLearningMaterial,
    UpdateLearningMaterial,
    DeleteLearningMaterial,

    CreateProcedureType,
    UpdateProcedureType,
    VerifyProcedureLog,
    RejectProcedureLog,
    UnverifyProcedureLog,
    VerifyPatientLog,
    RejectPatientLog,
    UnverifyPatientLog,

    UpdateDutyRules,
    VerifyDutyEntry,
    RejectDutyEntry,
    UnverifyDutyEntry,
    ReviewViolation,

    CreateRotation,
    UpdateRotation,
    DeleteRotation,
    CreateScheduleEntry,
    UpdateScheduleEntry,
    DeleteScheduleEntry,
    CreateCalendarFeed,
    RevokeCalendarFeed,
    CreateConference,
    UpdateConference,
    CancelConference,
    RecordAttendance,
    RemoveAttendance,

    UploadDocument,
    DeleteDocument,
    CreateThread,

    ImportRoster,
    ImportSchedule,
    ImportSubcompetencies,
    ImportProcedureLogs,
    ExportEvaluations,
    ExportProcedureLogs,
    ExportPatientLogs,
    ExportDutyEntries,
    ExportViolations,
    ExportAttendance,
    ExportAuditEvents,
}

pub async fn insert_event(
    connection: &mut PgConnection,
    actor: &CurrentUser,
    action: Action,
    record_id: Uuid,
) -> sqlx::Result<()> {
    insert_events(connection, actor, action, &[record_id]).await
}

pub async fn insert_events(
    connection: &mut PgConnection,
    actor: &CurrentUser,
    action: Action,
    record_ids: &[Uuid],
) -> sqlx::Result<()> {
    insert_program_events(connection, actor.program_id, Some(actor.id), action, record_ids).await
}

/// For records of a program other than the actor's, and for actors without a session.
pub async fn insert_program_events(
    connection: &mut PgConnection,
    program_id: Uuid,
    actor_id: Option<Uuid>,
    action: Action,
    record_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO audit_events (program_id, actor_id, action, record_id)
         SELECT $1, $2, $3, unnest($4::uuid[])",
        program_id,
        actor_id,
        action as Action,
        record_ids
    )
    .execute(connection)
    .await?;
    Ok(())
}
