import { StyleSheet } from 'react-native';

import { LabeledValue } from './components/LabeledValue';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Inset } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ReviewCard } from '../../components/ReviewCard';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SPACE } from '../../constants/designTokens';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { commonStrings } from '../../i18n/common';
import { peopleStrings, setupCodeStrings } from '../../i18n/people';
import { formatRoles } from '../../utils/people';

export function IssuedSetupCodeScreen({ route, navigation }) {
  const { member, issuedCode } = route.params;
  const { institutionCode, setupCode, isMailed } = issuedCode;
  const { shareSheet } = useServices().adapters;
  const { showError } = useFeedback();

  function shareCode() {
    const text = setupCodeStrings.formatInstructions({ ...issuedCode, username: member.username });
    return shareSheet.shareText(text).catch(showError);
  }

  return (
    <Screen
      isModal
      title={setupCodeStrings.title}
      footer={
        <>
          {setupCode && (
            <Button icon="share-outline" label={setupCodeStrings.share} onPress={shareCode} />
          )}
          <Button
            variant={setupCode ? 'outlined' : 'filled'}
            label={commonStrings.done}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <ScrollBody>
        <ReviewCard personName={member.displayName} subtitle={formatRoles(member)}>
          {setupCode && (
            <Column gap="xs" style={styles.code}>
              <AppText selectable isCentered variant="statistic" color="accent">
                {setupCode}
              </AppText>
              <Footnote>{setupCodeStrings.lifetime}</Footnote>
            </Column>
          )}
          <Inset gap="sm">
            <LabeledValue label={setupCodeStrings.institutionCode} value={institutionCode} />
            <LabeledValue label={peopleStrings.username} value={member.username} />
          </Inset>
        </ReviewCard>

        {isMailed ? (
          <Notice
            tone="success"
            icon="mail-outline"
            title={setupCodeStrings.formatMailedTitle(member.email)}
            message={setupCodeStrings.mailedMessage}
          />
        ) : (
          <Notice
            tone="warning"
            icon="key-outline"
            title={setupCodeStrings.notMailedTitle}
            message={setupCodeStrings.notMailedMessage}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { paddingVertical: SPACE.lg },
});
