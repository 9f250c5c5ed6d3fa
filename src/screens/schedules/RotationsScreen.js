import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { RotationSheet } from './components/RotationSheet';
import { KIND_COLORS } from './scheduleEntries';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { RESOURCES } from '../../constants/resources';
import { useFeedback } from '../../hooks/useFeedback';
import { useServerMutation } from '../../hooks/useServerMutation';
import { commonStrings } from '../../i18n/common';
import { rotationStrings } from '../../i18n/schedules';
import { deleteRotation, getRotationsQuery } from '../../services/schedulesApi';

export function RotationsScreen() {
  const { requestConfirmation } = useFeedback();
  const query = useQuery(getRotationsQuery());
  const [isCreating, setIsCreating] = useState(false);
  const [editedRotation, setEditedRotation] = useState(null);

  const deletion = useServerMutation({
    sendRequest: deleteRotation,
    resources: [RESOURCES.scheduleEntries],
    successMessage: rotationStrings.deleted,
  });

  async function confirmDeletion({ id, name }) {
    const isConfirmed = await requestConfirmation({
      title: rotationStrings.formatDeleteTitle(name),
      message: rotationStrings.deleteMessage,
      confirmLabel: commonStrings.delete,
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(id);
  }

  return (
    <Screen
      title={rotationStrings.title}
      footer={
        <Button
          icon="add"
          label={rotationStrings.newRotation}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <QueryList
        query={query}
        empty={{
          icon: 'sync-outline',
          title: rotationStrings.emptyTitle,
          message: rotationStrings.emptyMessage,
        }}
        renderItem={(rotation) => (
          <Row gap="xs">
            <Column fill>
              <ListRow
                icon="sync-outline"
                tone={KIND_COLORS.rotation}
                title={rotation.name}
                subtitle={rotationStrings.formatCurrentCount(rotation.currentPersonCount)}
                trailing={<Icon name="create-outline" />}
                onPress={() => setEditedRotation(rotation)}
              />
            </Column>
            <IconButton
              isPlain
              icon="trash-outline"
              color="textSecondary"
              label={rotationStrings.formatDelete(rotation.name)}
              onPress={() => confirmDeletion(rotation)}
            />
          </Row>
        )}
      />
      {isCreating && <RotationSheet onClose={() => setIsCreating(false)} />}
      {editedRotation && (
        <RotationSheet rotation={editedRotation} onClose={() => setEditedRotation(null)} />
      )}
    </Screen>
  );
}
