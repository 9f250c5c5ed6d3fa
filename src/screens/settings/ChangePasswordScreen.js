import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ControlledField } from '../../components/ControlledField';
import { NewPasswordField } from '../../components/NewPasswordField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { PasswordField } from '../../components/TextField';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNextField } from '../../hooks/useNextField';
import { useServerMutation } from '../../hooks/useServerMutation';
import { useServices } from '../../hooks/useServices';
import { authStrings } from '../../i18n/auth';
import { settingsStrings } from '../../i18n/settings';
import { changePassword } from '../../services/authApi';

export function ChangePasswordScreen() {
  const { session } = useServices();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  const [newPasswordRef, nextToNewPassword] = useNextField();

  const change = useServerMutation({
    sendRequest: changePassword,
    form,
    successMessage: settingsStrings.passwordChanged,
    async onSuccess(_response, { newPassword }) {
      await session.rememberPassword(newPassword);
      leaveScreen();
    },
  });

  return (
    <Screen
      title={settingsStrings.changePassword}
      footer={
        <Button
          label={settingsStrings.changePassword}
          isBusy={change.isPending}
          onPress={form.handleSubmit((values) => change.mutate(values))}
        />
      }
    >
      <ScrollBody gap="lg">
        <ControlledField
          control={form.control}
          name="currentPassword"
          rules={{ required: authStrings.passwordRequired }}
          component={PasswordField}
          label={settingsStrings.currentPassword}
          autoComplete="current-password"
          {...nextToNewPassword}
        />
        <NewPasswordField control={form.control} name="newPassword" ref={newPasswordRef} />
        <Notice
          tone="info"
          icon="information-circle-outline"
          title={settingsStrings.changePasswordNote}
        />
      </ScrollBody>
    </Screen>
  );
}
