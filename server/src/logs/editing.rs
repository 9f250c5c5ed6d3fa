//! The steps of an owner's save and delete that both log types share.

use chrono::{NaiveDate, Utc};
use chrono_tz::Tz;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::headers::{self, LogHeader};
use super::models::{AgeBand, LogType};
use super::{events, rules};
use crate::auth::CurrentUser;
use crate::database::Transaction;
use crate::error::ApiResult;
use crate::sync::{self, SyncWrite};
use crate::users::directory::resolve_person;
use crate::validation::{check_field, validate_date};
use crate::verification::VerificationStatus;

const FIRST_REVISION: i32 = 1;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CommonLogFields {
    pub id: Uuid,
    pub write_id: Uuid,
    pub revision: i32,
    pub date: NaiveDate,
    /// The IANA zone in which `date` must not be in the future; the program's by default.
    #[schema(value_type = Option<String>, examples("America/New_York"))]
    pub time_zone: Option<Tz>,
    pub age_band: AgeBand,
    pub supervisor_id: Option<Uuid>,
}

impl CommonLogFields {
    pub fn to_write(&self, log_type: LogType, owner: &CurrentUser) -> SyncWrite {
        SyncWrite {
            resource: log_type.get_resource(),
            user_id: owner.id,
            record_id: self.id,
            write_id: self.write_id,
            revision: self.revision,
        }
    }
}

/// Checks the fields, and locks and returns the log that they replace.
pub async fn validate_save(
    transaction: &mut Transaction,
    owner: &CurrentUser,
    log_type: LogType,
    fields: &CommonLogFields,
) -> ApiResult<Option<LogHeader>> {
    // Only an imported log exists before its first revision, and the upsert guards that case.
    let previous_log = match fields.revision {
        FIRST_REVISION => None,
        _ => lock_editable_log(transaction, log_type, fields.to_write(log_type, owner)).await?,
    };

    check_field("date", validate_date(&fields.date, &()))?;
    rules::validate_log_date(fields.date, Utc::now(), fields.time_zone.unwrap_or(owner.time_zone))?;

    if let Some(id) = fields.supervisor_id {
        let supervisor = resolve_person(&mut **transaction, owner, "supervisorId", id).await?;
        rules::validate_supervisor(&supervisor, owner)?;
    }
    Ok(previous_log)
}

/// Publishes a stored save, and notifies the supervisor unless the log was their task already.
pub async fn publish_save(
    transaction: &mut Transaction,
    owner: &CurrentUser,
    log_type: LogType,
    fields: &CommonLogFields,
    previous_log: Option<LogHeader>,
) -> sqlx::Result<()> {
    let resource = log_type.get_resource();
    transaction.publish_owned_change(resource, owner.id, owner.program_id);
    transaction.publish_change_to_users(resource, fields.supervisor_id.as_slice());

    if let Some(previous_log) = previous_log {
        transaction.publish_change_to_users(resource, previous_log.supervisor_id.as_slice());
        if previous_log.status == VerificationStatus::Pending
            && previous_log.supervisor_id == fields.supervisor_id
        {
            return Ok(());
        }
    }

    match fields.supervisor_id {
        Some(id) => events::notify_supervisor(transaction, owner, log_type, fields.id, id).await,
        None => Ok(()),
    }
}

pub async fn delete_log(
    transaction: &mut Transaction,
    log_type: LogType,
    write: SyncWrite,
) -> ApiResult<()> {
    let Some(log) = lock_editable_log(transaction, log_type, write).await? else {
        return Ok(());
    };

    let statement = match log_type {
        LogType::Procedure => sqlx::query!("DELETE FROM procedure_logs WHERE id = $1", log.id),
        LogType::PatientLog => sqlx::query!("DELETE FROM patient_logs WHERE id = $1", log.id),
    };
    statement.execute(&mut **transaction).await?;

    events::publish_change(transaction, log_type, &log);
    Ok(())
}

/// Returns `None` for an unknown id. Fails for another user's log, and for a verified one.
pub async fn lock_editable_log(
    transaction: &mut Transaction,
    log_type: LogType,
    write: SyncWrite,
) -> ApiResult<Option<LogHeader>> {
    let Some(log) = headers::lock_logs(transaction, log_type, &[write.record_id]).await?.pop()
    else {
        return Ok(None);
    };

    if log.user_id != write.user_id {
        return Err(sync::build_not_found(write));
    }
    rules::validate_edit(&log)?;
    Ok(Some(log))
}
