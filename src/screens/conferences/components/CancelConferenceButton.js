import { useState } from 'react';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldFrame';
import { RowGroup } from '../../../components/RowGroup';
import { ScrollBody } from '../../../components/ScrollBody';
import { SwitchRow } from '../../../components/SwitchRow';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { programConferenceStrings } from '../../../i18n/conferences';
import { CONFERENCE_RESOURCES, cancelConference } from '../../../services/conferencesApi';
import { getErrorMessage } from '../../../services/errors';

export function CancelConferenceButton({ conference }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        variant="dangerText"
        label={programConferenceStrings.cancelConference}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CancellationSheet conference={conference} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function CancellationSheet({ conference, onClose }) {
  const [includesFollowing, setIncludesFollowing] = useState(false);
  const cancellation = useServerMutation({
    sendRequest: (apiClient) => cancelConference(apiClient, conference.id, { includesFollowing }),
    resources: CONFERENCE_RESOURCES,
    successMessage: programConferenceStrings.cancelled,
    isErrorShownInline: true,
    onSuccess: onClose,
  });

  return (
    <BottomSheet
      title={programConferenceStrings.cancelTitle}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="destructive"
            label={programConferenceStrings.confirmCancel}
            isBusy={cancellation.isPending}
            onPress={() => cancellation.mutate()}
          />
          <Button
            variant="outlined"
            label={programConferenceStrings.keepConference}
            onPress={onClose}
          />
        </>
      }
    >
      <ScrollBody>
        <AppText color="textSecondary">{programConferenceStrings.cancelMessage}</AppText>
        {conference.seriesId !== null && (
          <RowGroup>
            <SwitchRow
              label={programConferenceStrings.cancelFollowing}
              value={includesFollowing}
              onChange={setIncludesFollowing}
            />
          </RowGroup>
        )}
        <FieldError message={cancellation.error && getErrorMessage(cancellation.error)} />
      </ScrollBody>
    </BottomSheet>
  );
}
