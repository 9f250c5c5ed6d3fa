import { useState } from 'react';

import { ManagedConferenceList } from './components/ManagedConferenceList';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { programConferenceStrings } from '../../i18n/conferences';
import { buildOptions } from '../../utils/collections';

const PERIOD_OPTIONS = buildOptions(programConferenceStrings.periods);

export function ProgramConferencesScreen({ navigation }) {
  const [period, setPeriod] = useState('upcoming');

  return (
    <Screen
      title={programConferenceStrings.title}
      toolbar={<SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />}
      footer={
        <Button
          icon="add"
          label={programConferenceStrings.newConference}
          onPress={() => navigation.navigate(ROUTE_NAMES.conferenceForm)}
        />
      }
    >
      <ManagedConferenceList key={period} period={period} routeName={ROUTE_NAMES.conference} />
    </Screen>
  );
}
