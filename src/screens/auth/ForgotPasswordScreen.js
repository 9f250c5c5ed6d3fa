import { useForm } from 'react-hook-form';

import { AccountFields } from './components/AccountFields';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServerMutation } from '../../hooks/useServerMutation';
import { useServices } from '../../hooks/useServices';
import { authStrings } from '../../i18n/auth';
import { requestPasswordReset } from '../../services/passwordResetApi';

const CODE_SENT_OUTCOME = {
  icon: 'mail-unread-outline',
  title: authStrings.codeSentTitle,
  message: authStrings.codeSentMessage,
};
const NO_MAIL_OUTCOME = {
  icon: 'key-outline',
  title: authStrings.noMailTitle,
  message: authStrings.noMailMessage,
};

export function ForgotPasswordScreen({ navigation, route }) {
  const { httpClient } = useServices();
  const form = useForm({ defaultValues: { institutionCode: '', username: '', ...route.params } });
  const requestCode = useServerMutation({
    sendRequest: (_apiClient, account) => requestPasswordReset(httpClient, account),
    form,
  });
  const submitForm = form.handleSubmit((account) => requestCode.mutate(account));

  if (requestCode.isSuccess) {
    return (
      <OutcomeScreen
        outcome={requestCode.data.isMailEnabled ? CODE_SENT_OUTCOME : NO_MAIL_OUTCOME}
        onContinue={() => navigation.replace(ROUTE_NAMES.setupCode, requestCode.variables)}
      />
    );
  }

  return (
    <Screen
      title={authStrings.forgotTitle}
      footer={
        <Button label={authStrings.sendCode} isBusy={requestCode.isPending} onPress={submitForm} />
      }
    >
      <ScrollBody gap="lg">
        <AppText color="textSecondary">{authStrings.forgotIntroduction}</AppText>
        <AccountFields control={form.control} enterKeyHint="send" onSubmitEditing={submitForm} />
      </ScrollBody>
    </Screen>
  );
}

function OutcomeScreen({ outcome, onContinue }) {
  useAnnouncement(outcome.title);

  return (
    <Screen
      title={authStrings.forgotTitle}
      footer={<Button label={authStrings.enterCode} onPress={onContinue} />}
    >
      <ScrollBody>
        <EmptyState {...outcome} />
      </ScrollBody>
    </Screen>
  );
}
