import { useForm } from 'react-hook-form';

import { AccountFields } from './components/AccountFields';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ControlledField } from '../../components/ControlledField';
import { NewPasswordField } from '../../components/NewPasswordField';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { useNextField } from '../../hooks/useNextField';
import { useServerMutation } from '../../hooks/useServerMutation';
import { useServices } from '../../hooks/useServices';
import { authStrings } from '../../i18n/auth';
import { buildNameRules } from '../../utils/formRules';

export function SetupCodeScreen({ route }) {
  const { session } = useServices();
  const [setupCodeRef, nextToSetupCode] = useNextField();
  const [passwordRef, nextToPassword] = useNextField();

  const form = useForm({
    defaultValues: {
      institutionCode: '',
      username: '',
      setupCode: '',
      password: '',
      isRemembered: true,
      ...route.params,
    },
  });
  const { control, handleSubmit } = form;
  const redeemCode = useServerMutation({
    sendRequest: (_apiClient, values) => session.redeemSetupCode(values),
    form,
  });
  const submitForm = handleSubmit((values) => redeemCode.mutate(values));

  return (
    <Screen
      title={authStrings.setupTitle}
      footer={
        <Button
          label={authStrings.setPassword}
          isBusy={redeemCode.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody gap="lg">
        <AppText color="textSecondary">{authStrings.setupIntroduction}</AppText>
        <AccountFields control={control} {...nextToSetupCode} />
        <ControlledField
          control={control}
          name="setupCode"
          rules={buildNameRules(authStrings.setupCodeRequired)}
          component={TextField}
          label={authStrings.setupCode}
          icon="key-outline"
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          ref={setupCodeRef}
          {...nextToPassword}
        />
        <NewPasswordField
          control={control}
          name="password"
          ref={passwordRef}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        <ControlledField
          control={control}
          name="isRemembered"
          component={SwitchRow}
          label={authStrings.rememberMe}
        />
      </ScrollBody>
    </Screen>
  );
}
