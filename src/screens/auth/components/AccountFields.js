import { ControlledField } from '../../../components/ControlledField';
import { TextField } from '../../../components/TextField';
import { authStrings } from '../../../i18n/auth';
import { buildNameRules } from '../../../utils/formRules';

/** The two fields that name an account. */
export function AccountFields({ control }) {
  return (
    <>
      <ControlledField
        control={control}
        name="institutionCode"
        rules={buildNameRules(authStrings.institutionCodeRequired)}
        component={TextField}
        label={authStrings.institutionCode}
        icon="business-outline"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ControlledField
        control={control}
        name="username"
        rules={buildNameRules(authStrings.usernameRequired)}
        component={TextField}
        label={authStrings.username}
        icon="person-outline"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
      />
    </>
  );
}
