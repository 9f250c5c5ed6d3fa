//! Brings a user's stored violations in line with their history.

use std::collections::HashSet;

use itertools::Itertools;
use uuid::Uuid;

use super::models::{Violation, ViolationWrite};
use super::queries;
use crate::auth::CurrentUser;
use crate::changes::Resource;
use crate::database::Transaction;
use crate::duty_hours::history::load_history;
use crate::duty_hours::rules::{Finding, find_violations, match_findings};
use crate::notifications::{NewNotification, NotificationKind, insert_notifications};
use crate::users::directory::list_administrator_ids;

struct Changes {
    writes: Vec<ViolationWrite>,
    /// The violations that no longer hold.
    obsolete_ids: Vec<Uuid>,
}

/// `actor` is the owner or their administrator, and holds the lock on the owner's history.
pub async fn reconcile_violations(
    transaction: &mut Transaction,
    actor: &CurrentUser,
    owner_id: Uuid,
) -> sqlx::Result<()> {
    let history = load_history(transaction, actor, owner_id).await?;
    let stored = queries::list_user_violations(transaction, actor, owner_id).await?;

    let Changes { writes, obsolete_ids } = compute_changes(&stored, &find_violations(&history));
    if writes.is_empty() && obsolete_ids.is_empty() {
        return Ok(());
    }

    let opened_ids =
        writes.iter().filter(|write| write.requires_review).map(|write| write.id).collect_vec();
    queries::upsert_violations(transaction, owner_id, &writes).await?;
    queries::clear_reviews(transaction, &opened_ids).await?;
    queries::resolve_violations(transaction, &obsolete_ids).await?;

    transaction.publish_owned_change(Resource::Violations, owner_id, actor.program_id);
    notify_administrators(transaction, actor, &opened_ids).await
}

fn compute_changes(stored: &[Violation], findings: &[Finding]) -> Changes {
    let stored_findings = stored.iter().map(|violation| violation.finding).collect_vec();
    let matches = match_findings(&stored_findings, findings);

    let writes = findings
        .iter()
        .zip(&matches)
        .filter_map(|(finding, index)| build_write(*finding, index.map(|index| &stored[index])))
        .collect();

    let matched_indexes: HashSet<usize> = matches.into_iter().flatten().collect();
    let obsolete_ids = stored
        .iter()
        .enumerate()
        .filter(|(index, violation)| !matched_indexes.contains(index) && !violation.is_resolved)
        .map(|(_, violation)| violation.id)
        .collect();

    Changes { writes, obsolete_ids }
}

/// Returns `None` if `previous` already states `finding`.
fn build_write(finding: Finding, previous: Option<&Violation>) -> Option<ViolationWrite> {
    let Some(previous) = previous else {
        return Some(ViolationWrite { id: Uuid::new_v4(), finding, requires_review: true });
    };

    let requires_review = previous
        .reviewed_value
        .is_some_and(|value| finding.rule.is_worse(finding.measured_value, value));
    let has_changed = previous.finding != finding || previous.is_resolved;
    has_changed.then_some(ViolationWrite { id: previous.id, finding, requires_review })
}

/// Sends one notification however many violations opened, since a new limit can open hundreds.
async fn notify_administrators(
    transaction: &mut Transaction,
    actor: &CurrentUser,
    opened_ids: &[Uuid],
) -> sqlx::Result<()> {
    let violations =
        queries::find_readable_violations(&mut **transaction, actor, opened_ids).await?;
    let Some(newest) = violations.first() else {
        return Ok(());
    };

    let rule_labels =
        violations.iter().map(|violation| violation.finding.rule.get_label()).unique().join(", ");
    let administrator_ids =
        list_administrator_ids(&mut **transaction, actor.program_id, Some(newest.user_id)).await?;
    let notifications =
        administrator_ids.into_iter().filter(|id| *id != actor.id).map(|user_id| NewNotification {
            user_id,
            kind: NotificationKind::ViolationDetected,
            record_id: newest.id,
            title: "Duty-hour violation".to_owned(),
            body: format!("{} · {rule_labels}", newest.user_name),
        });
    insert_notifications(transaction, notifications.collect()).await
}
