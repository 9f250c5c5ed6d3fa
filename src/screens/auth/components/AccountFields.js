import { ControlledField } from '../../../components/ControlledField';
import { TextField } from '../../../components/TextField';
import { useNextField } from '../../../hooks/useNextField';
import { authStrings } from '../../../i18n/auth';
import { buildNameRules } from '../../../utils/formRules';

/** The two fields that name an account. The other props go to the second, the username. */
export function AccountFields({ control, ...usernameProps }) {
  const [usernameRef, nextToUsername] = useNextField();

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
        {...nextToUsername}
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
        ref={usernameRef}
        {...usernameProps}
      />
    </>
  );
}
