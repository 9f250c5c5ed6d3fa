import { BatchReviewActions } from './BatchReviewActions';
import { AppText } from '../../../components/AppText';
import { LinkRow } from '../../../components/LinkRow';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { SelectionToggle } from '../../../components/SelectionControls';
import { LOG_TYPES } from '../../../constants/logTypes';
import { logReviewStrings, logStrings } from '../../../i18n/logs';
import { verificationStrings } from '../../../i18n/verification';
import { formatRelativeDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

/** A screen of the pending logs of `query`, any of which `selection` verifies or rejects together. */
export function PendingLogReview({ title, query, selection, showsSupervisor = false }) {
  return (
    <Screen
      title={title}
      headerRight={query.data?.length > 0 && <SelectionToggle selection={selection} />}
      footer={selection.isSelecting && <BatchReviewActions selection={selection} />}
    >
      <QueryList
        query={query}
        getSectionTitle={(log) => formatRelativeDate(log.date)}
        hasMinorSections
        renderItem={(log) => (
          <PendingLogRow
            log={log}
            showsSupervisor={showsSupervisor}
            {...selection.getRowProps(log)}
          />
        )}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: logReviewStrings.noPendingTitle,
          message: logReviewStrings.noPendingMessage,
        }}
      />
    </Screen>
  );
}

function PendingLogRow({ log, showsSupervisor, ...rowProps }) {
  const { icon, tone, routeName } = LOG_TYPES[log.type];
  const { supervisorName } = log;

  return (
    <LinkRow
      icon={icon}
      tone={tone}
      title={log.title}
      subtitle={joinDetails(
        log.userName,
        logStrings.roles[log.role],
        logStrings.settings[log.setting],
      )}
      routeName={routeName}
      params={{ id: log.id }}
      {...rowProps}
    >
      {showsSupervisor && (
        <AppText variant="caption" color={supervisorName ? 'textMuted' : 'warning'}>
          {supervisorName
            ? verificationStrings.formatAwaiting(supervisorName)
            : logReviewStrings.noSupervisor}
        </AppText>
      )}
    </LinkRow>
  );
}
