//! The operator's commands, which set up institutions and programs.

use anyhow::Context;
use chrono_tz::Tz;
use garde::Validate;
use sqlx::{Connection, PgConnection};

use super::queries;
use crate::audit::{self, Action};
use crate::auth::{self, setup_codes};
use crate::users::{self, NewUser, Role};
use crate::validation::{validate_name, validate_request};

#[derive(clap::Args, Validate)]
pub struct NewInstitution {
    /// The code that users type at sign-in
    #[arg(long)]
    #[garde(custom(validate_name))]
    pub code: String,
    #[arg(long)]
    #[garde(custom(validate_name))]
    pub name: String,
}

#[derive(clap::Args, Validate)]
pub struct NewProgram {
    #[arg(long)]
    #[garde(custom(validate_name))]
    pub institution_code: String,
    #[arg(long)]
    #[garde(custom(validate_name))]
    pub name: String,
    /// IANA name, such as America/New_York
    #[arg(long)]
    #[garde(skip)]
    pub time_zone: Tz,
    #[arg(long)]
    #[garde(custom(validate_name))]
    pub admin_username: String,
    #[arg(long)]
    #[garde(custom(validate_name))]
    pub admin_name: String,
}

#[derive(clap::Args)]
pub struct AccountName {
    #[arg(long)]
    pub institution_code: String,
    #[arg(long)]
    pub username: String,
}

pub async fn create_institution(
    connection: &mut PgConnection,
    institution: &NewInstitution,
) -> anyhow::Result<()> {
    validate_request(institution)?;
    queries::insert_institution(connection, institution)
        .await?
        .with_context(|| format!("institution code {:?} already exists", institution.code))?;
    Ok(())
}

/// Returns the setup code of the program's first administrator.
pub async fn create_program(
    connection: &mut PgConnection,
    program: &NewProgram,
) -> anyhow::Result<String> {
    validate_request(program)?;

    let mut transaction = connection.begin().await?;
    let institution_id = queries::find_institution_id(&mut transaction, &program.institution_code)
        .await?
        .with_context(|| format!("institution code {:?} not found", program.institution_code))?;
    let program_id = queries::insert_program(&mut transaction, institution_id, program)
        .await?
        .with_context(|| format!("program {:?} already exists", program.name))?;

    let new_administrator = NewUser {
        username: program.admin_username.clone(),
        display_name: program.admin_name.clone(),
        roles: vec![Role::Admin],
        email: None,
        pgy_level: None,
    };
    let administrator =
        users::queries::insert_user(&mut transaction, program_id, &new_administrator).await?;
    let setup_code = setup_codes::issue_setup_code(&mut transaction, administrator.id).await?;

    audit::insert_program_events(
        &mut transaction,
        program_id,
        None,
        Action::CreateProgram,
        &[program_id],
    )
    .await?;
    transaction.commit().await?;
    Ok(setup_code)
}

/// Returns the account's new setup code.
pub async fn reset_password(
    connection: &mut PgConnection,
    name: &AccountName,
) -> anyhow::Result<String> {
    let mut transaction = connection.begin().await?;
    let account =
        auth::accounts::find_account(&mut *transaction, &name.institution_code, &name.username)
            .await?
            .with_context(|| {
                format!(
                    "no active user {:?} in institution {:?}",
                    name.username, name.institution_code
                )
            })?;

    let setup_code = auth::accounts::reset_password(&mut transaction, account.id).await?;

    audit::insert_program_events(
        &mut transaction,
        account.program_id,
        None,
        Action::ResetPassword,
        &[account.id],
    )
    .await?;
    transaction.commit().await?;
    Ok(setup_code)
}
