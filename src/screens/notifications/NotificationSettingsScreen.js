import { PermissionNotice } from './components/PermissionNotice';
import { usePreferenceToggles } from './hooks/usePreferenceToggles';
import { AppText } from '../../components/AppText';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { SwitchRow } from '../../components/SwitchRow';
import { NOTIFICATION_CATEGORIES } from '../../constants/notificationCategories';
import { notificationStrings } from '../../i18n/notifications';

const CATEGORY_ENTRIES = Object.entries(NOTIFICATION_CATEGORIES);

export function NotificationSettingsScreen() {
  const { query, toggles, saveToggles } = usePreferenceToggles();

  return (
    <Screen title={notificationStrings.settingsTitle}>
      <ScrollBody onRefresh={query.refetch}>
        <PermissionNotice />
        <QueryView query={query} skeleton={<Skeleton count={CATEGORY_ENTRIES.length} />}>
          {() => (
            <>
              <AppText color="textSecondary">{notificationStrings.settingsIntroduction}</AppText>
              <RowGroup>
                {CATEGORY_ENTRIES.map(([category, { icon, tone, preferenceField }]) => (
                  <SwitchRow
                    key={category}
                    {...notificationStrings.categories[category]}
                    icon={icon}
                    tone={tone}
                    value={toggles[preferenceField]}
                    onChange={(isOn) => saveToggles({ ...toggles, [preferenceField]: isOn })}
                  />
                ))}
              </RowGroup>
              <AppText variant="caption" color="textMuted">
                {notificationStrings.settingsNote}
              </AppText>
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
