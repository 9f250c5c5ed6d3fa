import { importStrings } from '../../i18n/imports';

/** Groups the rows and deletions of an `ImportResult` by action, with the most urgent first. */
export function summarizeImport({ rows, deletions }) {
  const rowsByAction = Object.fromEntries(
    Object.keys(importStrings.actions).map((action) => [action, []]),
  );
  for (const row of [...rows, ...deletions]) rowsByAction[row.action].push(row);

  return {
    groups: Object.entries(rowsByAction)
      .map(([action, groupRows]) => ({
        action,
        label: importStrings.actions[action],
        rows: groupRows,
      }))
      .filter((group) => group.rows.length > 0),
    errorCount: rowsByAction.error.length,
    deletionCount: deletions.length,
    changeCount: rowsByAction.create.length + rowsByAction.update.length + deletions.length,
  };
}
