import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { PickerRow } from './PickerRow';
import { ThresholdCard } from './ThresholdCard';
import { ThresholdRow } from './ThresholdRow';
import { QueryList } from '../../../components/QueryList';
import { RowGroup } from '../../../components/RowGroup';
import { competencyStrings } from '../../../i18n/competency';
import { getCompetencyReportsQuery } from '../../../services/competencyApi';

/** The report of `userId`: the chosen procedure type in detail, above the other types. */
export function ReportList({ userId, initialTypeId, personRow }) {
  const [typeId, setTypeId] = useState(initialTypeId);
  const listRef = useRef(null);
  // Other people's logs publish no change to this user, so a cached report may be out of date.
  const query = useQuery({ ...getCompetencyReportsQuery(userId), staleTime: 0 });

  const reports = query.data ?? [];
  const selectedReport = reports.find((report) => report.procedureTypeId === typeId);

  function selectReport(report) {
    setTypeId(report.procedureTypeId);
    listRef.current.scrollToOffset({ offset: 0 });
  }

  const header = (
    <>
      <RowGroup>
        {personRow}
        {reports.length > 0 && (
          <PickerRow
            icon="medkit-outline"
            title={selectedReport?.procedureType ?? competencyStrings.chooseProcedure}
            subtitle={selectedReport && competencyStrings.procedure}
            picker={{
              title: competencyStrings.procedure,
              options: reports.map((report) => ({
                value: report.procedureTypeId,
                label: report.procedureType,
              })),
              value: selectedReport?.procedureTypeId,
              onChange: setTypeId,
            }}
          />
        )}
      </RowGroup>
      {selectedReport && <ThresholdCard report={selectedReport} />}
    </>
  );

  return (
    <QueryList
      ref={listRef}
      query={query}
      items={query.data?.filter((report) => report !== selectedReport)}
      header={header}
      getKey={(report) => report.procedureTypeId}
      getSectionTitle={() =>
        selectedReport ? competencyStrings.otherProcedures : competencyStrings.allProcedures
      }
      renderItem={(report) => <ThresholdRow report={report} onPress={() => selectReport(report)} />}
      empty={{
        icon: 'ribbon-outline',
        title: competencyStrings.noTypesTitle,
        message: competencyStrings.noTypesMessage,
      }}
      {...(selectedReport && { ListEmptyComponent: null })}
    />
  );
}
