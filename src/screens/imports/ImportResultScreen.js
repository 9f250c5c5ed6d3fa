import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useShareCsv } from './hooks/useShareCsv';
import { summarizeImport } from './importSummary';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ItemList } from '../../components/ItemList';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { commonStrings } from '../../i18n/common';
import { importStrings } from '../../i18n/imports';
import { joinDetails } from '../../utils/text';

export function ImportResultScreen({ kind, result }) {
  const navigation = useNavigation();
  const shareCsv = useShareCsv();
  const [hasSharedCodes, setHasSharedCodes] = useState(false);
  const invitedRows = result.rows.filter((row) => row.setupCode);
  const unmailedCount = invitedRows.length - result.mailedCount;

  useLeaveGuard(unmailedCount > 0 && !hasSharedCodes, {
    dialog: {
      title: importStrings.leaveCodesTitle,
      message: importStrings.leaveCodesMessage,
      confirmLabel: importStrings.leave,
    },
  });

  async function shareSetupCodes() {
    const isShared = await shareCsv(importStrings.setupCodesFileName, result.setupCodesCsv);
    if (isShared) setHasSharedCodes(true);
  }

  const outcome = <ImportOutcome kind={kind} result={result} />;
  const hasCodes = invitedRows.length > 0;

  return (
    <Screen
      isModal
      title={importStrings.resultTitle}
      footer={
        <>
          {hasCodes && (
            <Button
              icon="share-outline"
              label={importStrings.shareSetupCodes}
              onPress={shareSetupCodes}
            />
          )}
          <Button
            variant={hasCodes ? 'outlined' : 'filled'}
            label={commonStrings.done}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <ItemList
        items={invitedRows}
        getKey={(row) => String(row.rowNumber)}
        getSectionTitle={() => importStrings.setupCodes}
        renderItem={({ title, description, setupCode }) => (
          <ListRow leading={<Avatar name={title} />} title={title} subtitle={description}>
            <AppText selectable variant="section" color="accent">
              {setupCode}
            </AppText>
          </ListRow>
        )}
        header={
          hasCodes && (
            <>
              {outcome}
              <Notice
                tone={unmailedCount > 0 ? 'warning' : 'info'}
                icon="key-outline"
                title={importStrings.formatUnmailedCount(unmailedCount)}
                message={importStrings.setupCodesMessage}
              />
            </>
          )
        }
        ListEmptyComponent={outcome}
      />
    </Screen>
  );
}

function ImportOutcome({ kind, result }) {
  const counts = summarizeImport(result).groups.map(({ label, rows }) =>
    importStrings.formatActionCount(label, rows.length),
  );

  return (
    <EmptyState
      tone="success"
      icon="checkmark"
      title={importStrings.formatImported(importStrings.kinds[kind].title)}
      message={joinDetails(...counts)}
    />
  );
}
