import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { adminStrings } from '../../i18n/admin';

export function ProgramSettingsScreen() {
  return (
    <Screen title={adminStrings.programSettings}>
      <ScrollBody>
        <RowGroup>
          <LinkRow
            icon="medkit-outline"
            title={adminStrings.procedureTypes}
            subtitle={adminStrings.procedureTypesHint}
            routeName={ROUTE_NAMES.procedureTypes}
          />
          <LinkRow
            icon="stats-chart-outline"
            title={adminStrings.subcompetencies}
            subtitle={adminStrings.subcompetenciesHint}
            routeName={ROUTE_NAMES.subcompetencies}
          />
          <LinkRow
            icon="time-outline"
            title={adminStrings.dutyRules}
            subtitle={adminStrings.dutyRulesHint}
            routeName={ROUTE_NAMES.dutyRules}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
