import { ControlledField } from './ControlledField';
import { PasswordField } from './TextField';
import { authStrings } from '../i18n/auth';

/** The server checks the length, and its message appears under this field. */
export function NewPasswordField(fieldProps) {
  return (
    <ControlledField
      rules={{ required: authStrings.newPasswordLength }}
      component={PasswordField}
      label={authStrings.newPassword}
      hint={authStrings.newPasswordHint}
      autoComplete="new-password"
      {...fieldProps}
    />
  );
}
