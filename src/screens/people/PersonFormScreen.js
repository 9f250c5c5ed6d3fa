import { useForm, useWatch } from 'react-hook-form';

import { RolesField } from './components/RolesField';
import { SignInFields } from './components/SignInFields';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { ControlledField } from '../../components/ControlledField';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TextField } from '../../components/TextField';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useFeedback } from '../../hooks/useFeedback';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServerMutation } from '../../hooks/useServerMutation';
import { useSession } from '../../hooks/useSession';
import { commonStrings } from '../../i18n/common';
import { peopleStrings } from '../../i18n/people';
import { MEMBER_RESOURCES, createMember, updateMember } from '../../services/membersApi';
import { buildNameRules } from '../../utils/formRules';

const MAX_PGY_LEVEL = 10;
const PGY_OPTIONS = Array.from({ length: MAX_PGY_LEVEL }, (_, index) => ({
  value: index + 1,
  label: commonStrings.formatPgyLevel(index + 1),
}));

function buildDefaultValues({
  displayName = '',
  username = '',
  email,
  roles = [],
  pgyLevel = null,
} = {}) {
  return { displayName, username, email: email ?? '', roles, pgyLevel };
}

function buildRequest({ displayName, username, email, roles, pgyLevel }, member) {
  return {
    id: member?.id,
    displayName,
    roles,
    pgyLevel: roles.includes(USER_ROLES.trainee) ? pgyLevel : null,
    ...(!member?.activatedAt && { username, email: email.trim() || null }),
  };
}

export function PersonFormScreen({ route, navigation }) {
  const member = route.params?.member;
  const { user } = useSession();
  const { requestConfirmation } = useFeedback();
  const form = useForm({ defaultValues: buildDefaultValues(member) });
  const { control } = form;
  const roles = useWatch({ control, name: 'roles' });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  const openSetupCode = (createdUser) =>
    navigation.replace(ROUTE_NAMES.issuedSetupCode, {
      member: createdUser,
      issuedCode: createdUser,
    });
  const saveMutation = useServerMutation({
    sendRequest: member ? updateMember : createMember,
    resources: MEMBER_RESOURCES,
    form,
    successMessage: member && peopleStrings.saved,
    onSuccess: (savedUser) =>
      leaveScreen(member ? navigation.goBack : () => openSetupCode(savedUser)),
  });

  async function submitForm(values) {
    const isResigning = member?.id === user.id && !values.roles.includes(USER_ROLES.admin);
    const isConfirmed =
      !isResigning ||
      (await requestConfirmation({
        title: peopleStrings.resignTitle,
        message: peopleStrings.resignMessage,
        confirmLabel: peopleStrings.resign,
        isDestructive: true,
      }));
    if (isConfirmed) saveMutation.mutate(buildRequest(values, member));
  }

  return (
    <Screen
      isModal
      title={member ? peopleStrings.editPerson : peopleStrings.addPerson}
      footer={
        <Button
          label={commonStrings.save}
          isBusy={saveMutation.isPending}
          onPress={form.handleSubmit(submitForm)}
        />
      }
    >
      <ScrollBody gap="lg">
        <ControlledField
          control={control}
          name="displayName"
          rules={buildNameRules(peopleStrings.nameRequired)}
          component={TextField}
          label={peopleStrings.name}
          icon="person-outline"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <SignInFields control={control} isLocked={Boolean(member?.activatedAt)} />
        <ControlledField
          control={control}
          name="roles"
          rules={{ required: peopleStrings.rolesRequired }}
          component={RolesField}
        />
        {roles.includes(USER_ROLES.trainee) && (
          <ControlledField
            control={control}
            name="pgyLevel"
            rules={{ required: peopleStrings.pgyLevelRequired }}
            component={ChipGroup}
            label={peopleStrings.pgyLevel}
            options={PGY_OPTIONS}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
