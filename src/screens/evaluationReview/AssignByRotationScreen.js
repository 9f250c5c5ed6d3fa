import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { RotationBlockFields } from './components/RotationBlockFields';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ControlledField } from '../../components/ControlledField';
import { DueDateField, getDefaultDueDate } from '../../components/DueDateField';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { RESOURCES } from '../../constants/resources';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServerMutation } from '../../hooks/useServerMutation';
import { assignmentStrings } from '../../i18n/assignments';
import { commonStrings } from '../../i18n/common';
import {
  evaluationStrings,
  reviewStrings,
  rotationAssignmentStrings as strings,
} from '../../i18n/evaluations';
import { assignRotationEvaluations, getRotationPairsQuery } from '../../services/evaluationsApi';
import { buildOptions, toggleValue } from '../../utils/collections';
import { getDueInstant } from '../../utils/dates';
import { TemplateField } from '../templates/components/TemplateField';

const ASSIGNABLE_KINDS = ['evaluation', 'focused'];
const EVALUATOR_OPTIONS = buildOptions(strings.evaluatorGroups);
// Until the block is chosen, there is no list to describe as empty or to refresh.
const IDLE_LIST_PROPS = { items: [], ListEmptyComponent: null, refreshControl: undefined };

const getPairKey = (pair) => `${pair.evaluatorId}:${pair.subjectId}`;

export function AssignByRotationScreen({ navigation }) {
  const form = useForm({
    defaultValues: {
      rotationId: null,
      startDate: null,
      endDate: null,
      evaluators: 'faculty',
      templateId: null,
      dueAt: getDefaultDueDate(),
    },
  });
  const { control } = form;
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  const listRef = useRef(null);

  const { dueAt, ...filter } = useWatch({ control });
  const hasBlock =
    Boolean(filter.rotationId && filter.startDate) && filter.startDate <= filter.endDate;
  const query = useQuery({ ...getRotationPairsQuery(filter), enabled: hasBlock });

  const [excludedKeys, setExcludedKeys] = useState([]);
  const openPairs = (query.data ?? []).filter((pair) => !pair.isAssigned);
  const selectedPairs = openPairs.filter((pair) => !excludedKeys.includes(getPairKey(pair)));
  const selectionAction =
    selectedPairs.length === openPairs.length
      ? { label: commonStrings.clear, onPress: () => setExcludedKeys(openPairs.map(getPairKey)) }
      : { label: commonStrings.selectAll, onPress: () => setExcludedKeys([]) };

  const scheduleAction = {
    label: strings.openSchedule,
    onPress: () => navigation.navigate(ROUTE_NAMES.programSchedule),
  };

  const assignMutation = useServerMutation({
    sendRequest: assignRotationEvaluations,
    resources: [RESOURCES.evaluations],
    successMessage: (_response, { pairs }) => reviewStrings.formatAssigned(pairs.length),
    onSuccess: () => leaveScreen(() => navigation.popTo(ROUTE_NAMES.outstandingEvaluations)),
  });

  function submitForm({ rotationId, endDate, templateId }) {
    const pairs = selectedPairs.map(({ evaluatorId, subjectId }) => ({ evaluatorId, subjectId }));
    assignMutation.mutate({ rotationId, endDate, templateId, dueAt: getDueInstant(dueAt), pairs });
  }

  function scrollToFields() {
    listRef.current.scrollToOffset({ offset: 0 });
  }

  function renderPair(pair) {
    const key = getPairKey(pair);
    const stateProps = pair.isAssigned
      ? { trailing: <Badge tone="success" label={strings.alreadyAssigned} /> }
      : {
          isChecked: !excludedKeys.includes(key),
          onPress: () => setExcludedKeys((keys) => toggleValue(keys, key)),
        };

    return (
      <ListRow
        aria-label={strings.formatPair(pair.evaluatorName, pair.subjectName)}
        leading={<Avatar name={pair.evaluatorName} />}
        title={pair.evaluatorName}
        subtitle={strings.formatSharedDays(pair.sharedDayCount)}
        {...stateProps}
      />
    );
  }

  return (
    <Screen
      isModal
      title={strings.title}
      footer={
        <Button
          label={
            selectedPairs.length > 0
              ? strings.formatAssignCount(selectedPairs.length)
              : assignmentStrings.assign
          }
          disabled={hasBlock && selectedPairs.length === 0}
          isBusy={assignMutation.isPending}
          onPress={() => form.handleSubmit(submitForm, scrollToFields)()}
        />
      }
    >
      <QueryList
        ref={listRef}
        query={query}
        getKey={getPairKey}
        getSectionTitle={(pair) => evaluationStrings.formatSubjectHeading(pair.subjectName)}
        hasMinorSections
        renderItem={renderPair}
        empty={{
          icon: 'people-outline',
          title: strings.noPairsTitle,
          message: strings.noPairsMessage,
          action: scheduleAction,
        }}
        header={
          <Column gap="lg">
            <RotationBlockFields form={form} emptyAction={scheduleAction} />
            <ControlledField
              control={control}
              name="evaluators"
              component={ChoiceGroup}
              label={reviewStrings.evaluators}
              options={EVALUATOR_OPTIONS}
              hint={strings.evaluatorHints[filter.evaluators]}
            />
            <TemplateField
              control={control}
              kinds={ASSIGNABLE_KINDS}
              label={reviewStrings.form}
              requiredMessage={reviewStrings.formRequired}
            />
            <DueDateField control={control} />
            {hasBlock && (
              <SectionHeader
                title={strings.pairs}
                action={openPairs.length > 0 && selectionAction}
              />
            )}
          </Column>
        }
        {...(!hasBlock && IDLE_LIST_PROPS)}
      />
    </Screen>
  );
}
