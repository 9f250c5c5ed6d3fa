import { useForm } from 'react-hook-form';

import { EmailField } from './components/EmailField';
import { LabeledValue } from './components/LabeledValue';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ControlledField } from '../../components/ControlledField';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { PasswordField } from '../../components/TextField';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNextField } from '../../hooks/useNextField';
import { useServerMutation } from '../../hooks/useServerMutation';
import { useSession } from '../../hooks/useSession';
import { authStrings } from '../../i18n/auth';
import { commonStrings } from '../../i18n/common';
import { changeEmailStrings, peopleStrings } from '../../i18n/people';
import { settingsStrings } from '../../i18n/settings';
import { MEMBER_RESOURCES, changeOwnEmail } from '../../services/membersApi';
import { buildNameRules } from '../../utils/formRules';

export function ChangeEmailScreen() {
  const { user } = useSession();
  const form = useForm({ defaultValues: { email: '', currentPassword: '' } });
  const [passwordRef, nextKeyProps] = useNextField();
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  const changeMutation = useServerMutation({
    sendRequest: changeOwnEmail,
    resources: MEMBER_RESOURCES,
    form,
    successMessage: changeEmailStrings.changed,
    onSuccess: () => leaveScreen(),
  });
  const submitForm = form.handleSubmit((values) => changeMutation.mutate(values));

  return (
    <Screen
      title={changeEmailStrings.title}
      footer={
        <Button label={commonStrings.save} isBusy={changeMutation.isPending} onPress={submitForm} />
      }
    >
      <ScrollBody gap="lg">
        <Card>
          <LabeledValue
            label={changeEmailStrings.currentEmail}
            value={user.email ?? peopleStrings.noEmail}
          />
        </Card>
        <ControlledField
          control={form.control}
          name="email"
          rules={buildNameRules(changeEmailStrings.emailRequired)}
          component={EmailField}
          label={changeEmailStrings.newEmail}
          hint={changeEmailStrings.emailHint}
          autoComplete="email"
          {...nextKeyProps}
        />
        <ControlledField
          control={form.control}
          name="currentPassword"
          rules={{ required: authStrings.passwordRequired }}
          component={PasswordField}
          label={settingsStrings.currentPassword}
          autoComplete="current-password"
          ref={passwordRef}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </ScrollBody>
    </Screen>
  );
}
