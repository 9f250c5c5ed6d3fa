//! Who may read and review a log, and in which state.

use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;

use super::headers::LogHeader;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::time_zones::get_local_date;
use crate::users::Role;
use crate::users::directory::Person;
use crate::verification::VerificationStatus::*;

pub fn validate_log_date(date: NaiveDate, now: DateTime<Utc>, time_zone: Tz) -> ApiResult<()> {
    let today = get_local_date(now, time_zone);
    if date > today {
        return Err(ApiError::validation_failed(
            "date",
            "The date can’t be in the future",
            format!("date {date} is after {today}, the current date in {time_zone}"),
        ));
    }
    Ok(())
}

pub fn validate_supervisor(supervisor: &Person, owner: &CurrentUser) -> ApiResult<()> {
    if supervisor.id == owner.id || !supervisor.has_role(Role::Faculty) {
        return Err(ApiError::validation_failed(
            "supervisorId",
            "Choose a faculty member other than yourself",
            format!("supervisorId {} is the caller or lacks the faculty role", supervisor.id),
        ));
    }
    Ok(())
}

pub fn validate_edit(log: &LogHeader) -> ApiResult<()> {
    if log.status == Verified {
        return Err(ApiError::new(
            ErrorCode::RecordLocked,
            "This log has been verified and can’t be changed",
            format!("cannot change log {} in status {:?}", log.id, log.status),
        ));
    }
    Ok(())
}

pub fn authorize_review(log: &LogHeader, reviewer: &CurrentUser) -> ApiResult<()> {
    let is_supervisor = log.supervisor_id == Some(reviewer.id);
    if is_administered_by(log, reviewer) || (is_supervisor && reviewer.has_role(Role::Faculty)) {
        return Ok(());
    }

    if is_supervisor || log.user_id == reviewer.id {
        return Err(ApiError::forbidden(format!(
            "only its faculty supervisor or another administrator can review log {}",
            log.id
        )));
    }
    Err(ApiError::not_found("log", log.id))
}

pub fn validate_review(log: &LogHeader, read_revision: i32) -> ApiResult<()> {
    if log.status != Pending {
        return Err(build_transition_error(log, "review"));
    }

    if read_revision != log.revision {
        return Err(ApiError::new(
            ErrorCode::RevisionConflict,
            "This log has been edited. Read it again before you decide.",
            format!(
                "revision {read_revision} of log {} is not the stored revision {}",
                log.id, log.revision
            ),
        ));
    }
    Ok(())
}

pub fn validate_unverification(log: &LogHeader, admin: &CurrentUser) -> ApiResult<()> {
    if !is_administered_by(log, admin) {
        return Err(ApiError::not_found("log", log.id));
    }
    if log.status != Verified {
        return Err(build_transition_error(log, "unverify"));
    }
    Ok(())
}

fn is_administered_by(log: &LogHeader, user: &CurrentUser) -> bool {
    log.user_id != user.id && user.get_administered_program_id() == Some(log.program_id)
}

fn build_transition_error(log: &LogHeader, action: &str) -> ApiError {
    let message = match log.status {
        Pending => "This log hasn’t been verified",
        Verified => "This log has already been verified",
        Rejected => "This log has already been rejected",
    };
    let detail = format!("cannot {action} log {} in status {:?}", log.id, log.status);
    ApiError::new(ErrorCode::InvalidTransition, message, detail)
}

#[cfg(test)]
mod tests {
    use chrono_tz::America::Los_Angeles;
    use chrono_tz::Pacific::Auckland;

    use super::*;

    #[test]
    fn judges_a_future_date_in_the_given_time_zone() {
        let now = "2027-01-08T20:00:00Z".parse().unwrap();
        let date = "2027-01-09".parse().unwrap();

        assert!(validate_log_date(date, now, Auckland).is_ok());
        assert!(validate_log_date(date, now, Los_Angeles).is_err());
    }
}
