import Constants from 'expo-constants';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { LinkRow } from '../../components/LinkRow';
import { ReviewCard } from '../../components/ReviewCard';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useQueuedRecords } from '../../hooks/useSyncedRecords';
import { settingsStrings } from '../../i18n/settings';
import { buildOptions } from '../../utils/collections';
import { formatRoles } from '../../utils/people';
import { joinDetails } from '../../utils/text';

const THEME_OPTIONS = buildOptions(settingsStrings.themes);

export function AccountSettingsScreen() {
  const { user } = useSession();
  const { session, preferencesStore } = useServices();
  const { requestConfirmation } = useFeedback();
  const theme = useStore(preferencesStore, (state) => state.theme);
  const unsentCount = useQueuedRecords().length;

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: settingsStrings.signOutTitle,
      message:
        unsentCount > 0
          ? settingsStrings.formatUnsentWarning(unsentCount)
          : settingsStrings.signOutMessage,
      confirmLabel: settingsStrings.signOut,
    });
    if (isConfirmed) await session.signOut();
  }

  return (
    <Screen title={settingsStrings.title}>
      <ScrollBody>
        <ReviewCard
          personName={user.displayName}
          subtitle={joinDetails(user.programName, formatRoles(user))}
        />

        <SectionHeader title={settingsStrings.appearance} />
        <SegmentedControl
          options={THEME_OPTIONS}
          value={theme}
          onChange={(newTheme) => preferencesStore.setState({ theme: newTheme })}
        />

        <SectionHeader title={settingsStrings.account} />
        <RowGroup>
          <LinkRow
            icon="notifications-outline"
            title={settingsStrings.notifications}
            routeName={ROUTE_NAMES.notificationSettings}
          />
          <LinkRow
            icon="mail-outline"
            title={settingsStrings.email}
            subtitle={user.email ?? settingsStrings.noEmail}
            routeName={ROUTE_NAMES.changeEmail}
          />
          <LinkRow
            icon="key-outline"
            title={settingsStrings.changePassword}
            routeName={ROUTE_NAMES.changePassword}
          />
          <LinkRow
            icon="sync-outline"
            title={settingsStrings.syncQueue}
            subtitle={
              unsentCount > 0
                ? settingsStrings.formatUnsentCount(unsentCount)
                : settingsStrings.allSent
            }
            routeName={ROUTE_NAMES.syncQueue}
          />
        </RowGroup>

        <Button
          variant="outlined"
          icon="log-out-outline"
          label={settingsStrings.signOut}
          onPress={confirmSignOut}
        />
        <Footnote>
          {joinDetails(
            settingsStrings.formatUsername(user.username),
            settingsStrings.formatVersion(Constants.expoConfig.version),
          )}
        </Footnote>
      </ScrollBody>
    </Screen>
  );
}
