import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { peopleStrings } from '../../../i18n/people';
import {
  MEMBER_RESOURCES,
  inviteMember,
  resetMemberPassword,
  updateMember,
} from '../../../services/membersApi';
import { formatDate } from '../../../utils/dates';

export function AccountActions({ member }) {
  return (
    <>
      <SectionHeader title={peopleStrings.account} />
      <RowGroup>
        {member.isActive && <SetupCodeRow member={member} />}
        <ActivationRow member={member} />
      </RowGroup>
    </>
  );
}

function getSetupCodeAction({ activatedAt, displayName }) {
  if (activatedAt) {
    return {
      sendRequest: resetMemberPassword,
      label: peopleStrings.resetPassword,
      hint: peopleStrings.resetHint,
      dialog: {
        title: peopleStrings.formatResetTitle(displayName),
        message: peopleStrings.resetMessage,
        isDestructive: true,
      },
    };
  }
  return {
    sendRequest: inviteMember,
    label: peopleStrings.inviteAgain,
    hint: peopleStrings.inviteHint,
    dialog: { title: peopleStrings.inviteTitle, message: peopleStrings.inviteMessage },
  };
}

function SetupCodeRow({ member }) {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const { sendRequest, label, hint, dialog } = getSetupCodeAction(member);
  const expiresAt = member.setupCodeExpiresAt;
  const issueCodeMutation = useServerMutation({
    sendRequest,
    resources: MEMBER_RESOURCES,
    onSuccess: (issuedCode) =>
      navigation.navigate(ROUTE_NAMES.issuedSetupCode, { member, issuedCode }),
  });

  async function confirmIssue() {
    if (await requestConfirmation({ ...dialog, confirmLabel: label }))
      issueCodeMutation.mutate(member.id);
  }

  return (
    <ListRow
      icon="key-outline"
      title={label}
      subtitle={expiresAt ? peopleStrings.formatCodeExpiry(formatDate(expiresAt)) : hint}
      disabled={issueCodeMutation.isPending}
      onPress={confirmIssue}
    />
  );
}

function ActivationRow({ member }) {
  const { requestConfirmation } = useFeedback();
  const updateMutation = useServerMutation({
    sendRequest: (apiClient, isActive) => updateMember(apiClient, { id: member.id, isActive }),
    resources: MEMBER_RESOURCES,
    successMessage: peopleStrings.formatActivityChange,
  });

  async function confirmDeactivation() {
    const isConfirmed = await requestConfirmation({
      title: peopleStrings.formatDeactivateTitle(member.displayName),
      message: peopleStrings.deactivateMessage,
      confirmLabel: peopleStrings.deactivate,
      isDestructive: true,
    });
    if (isConfirmed) updateMutation.mutate(false);
  }

  if (!member.isActive) {
    return (
      <ListRow
        tone="success"
        icon="person-add-outline"
        title={peopleStrings.reactivate}
        subtitle={peopleStrings.reactivateHint}
        disabled={updateMutation.isPending}
        onPress={() => updateMutation.mutate(true)}
      />
    );
  }
  return (
    <ListRow
      tone="danger"
      icon="person-remove-outline"
      title={peopleStrings.deactivate}
      subtitle={peopleStrings.deactivateHint}
      disabled={updateMutation.isPending}
      onPress={confirmDeactivation}
    />
  );
}
