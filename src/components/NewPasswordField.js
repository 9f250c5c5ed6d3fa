import { ControlledField } from './ControlledField';
import { PasswordField } from './TextField';
import { authStrings } from '../i18n/auth';

/** The server checks the length, and its message appears under this field. */
export function NewPasswordField({ control, name }) {
  return (
    <ControlledField
      control={control}
      name={name}
      rules={{ required: authStrings.newPasswordLength }}
      component={PasswordField}
      label={authStrings.newPassword}
      hint={authStrings.newPasswordHint}
      autoComplete="new-password"
    />
  );
}
