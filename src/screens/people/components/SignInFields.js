import { EmailField } from './EmailField';
import { ControlledField } from '../../../components/ControlledField';
import { Notice } from '../../../components/Notice';
import { TextField } from '../../../components/TextField';
import { peopleStrings } from '../../../i18n/people';
import { buildNameRules } from '../../../utils/formRules';

/** The username and email, which an administrator can set until the account is activated. */
export function SignInFields({ control, isLocked }) {
  if (isLocked) {
    return (
      <Notice
        icon="lock-closed-outline"
        title={peopleStrings.lockedTitle}
        message={peopleStrings.lockedMessage}
      />
    );
  }

  return (
    <>
      <ControlledField
        control={control}
        name="username"
        rules={buildNameRules(peopleStrings.usernameRequired)}
        component={TextField}
        label={peopleStrings.username}
        hint={peopleStrings.usernameHint}
        icon="at-outline"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <ControlledField
        control={control}
        name="email"
        rules={buildNameRules()}
        component={EmailField}
        label={peopleStrings.optionalEmail}
        hint={peopleStrings.emailHint}
        autoComplete="off"
      />
    </>
  );
}
