import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { LinkRow } from '../../../components/LinkRow';
import { VerificationBadges } from '../../../components/VerificationBadges';
import { SPACE } from '../../../constants/designTokens';
import { formatRelativeDate } from '../../../utils/dates';
import { getLogTitle } from '../../../utils/logs';
import { joinDetails } from '../../../utils/text';

export function LogRow({ logType, log, details }) {
  const reason = log.syncFailure?.message ?? log.rejectionReason;

  return (
    <LinkRow
      icon={logType.icon}
      tone={logType.tone}
      title={getLogTitle(log)}
      subtitle={joinDetails(formatRelativeDate(log.date), details)}
      routeName={logType.routeName}
      params={{ id: log.id }}
    >
      <Column gap="xs" style={styles.status}>
        <VerificationBadges record={log} />
        {Boolean(reason) && (
          <AppText variant="caption" color="danger" numberOfLines={2}>
            {reason}
          </AppText>
        )}
      </Column>
    </LinkRow>
  );
}

const styles = StyleSheet.create({ status: { paddingTop: SPACE.xs } });
