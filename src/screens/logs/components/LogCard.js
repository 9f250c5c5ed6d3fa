import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card, Inset } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { VerificationBadges } from '../../../components/VerificationBadges';
import { SPACE } from '../../../constants/designTokens';
import { logStrings } from '../../../i18n/logs';
import { formatWeekdayDate } from '../../../utils/dates';
import { getLogTitle } from '../../../utils/logs';

/** `facts`, each `{ label, value }`, are listed among those that both log types have. */
export function LogCard({ logType, log, isOwner, facts }) {
  return (
    <Card gap="lg">
      <Row gap="md" align="flex-start">
        <IconTile icon={logType.icon} tone={logType.tone} />
        <Column gap="xs" fill>
          <AppText variant="stackTitle">{getLogTitle(log)}</AppText>
          <VerificationBadges record={isOwner ? log : { status: log.status }} />
        </Column>
      </Row>

      <Column>
        {!isOwner && <Fact label={logStrings.loggedBy} value={log.userName} />}
        <Fact label={logStrings.date} value={formatWeekdayDate(log.date)} />
        {facts.map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
        <Fact label={logStrings.supervisor} value={log.supervisorName ?? logStrings.none} />
        <Fact
          label={logStrings.ageBand}
          value={logStrings.ageBands[log.ageBand] ?? logStrings.notRecorded}
        />
      </Column>

      {Boolean(log.notes) && (
        <Inset>
          <AppText variant="overline" color="textMuted">
            {logStrings.notes}
          </AppText>
          <AppText selectable>{log.notes}</AppText>
        </Inset>
      )}
    </Card>
  );
}

function Fact({ label, value }) {
  return (
    <Row accessible wrap gap="none" justify="space-between" style={styles.fact}>
      <AppText color="textMuted">{label}</AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ fact: { columnGap: SPACE.lg } });
