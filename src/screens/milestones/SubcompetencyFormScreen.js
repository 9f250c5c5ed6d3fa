import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { groupByCompetency } from './competencies';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { ControlledField } from '../../components/ControlledField';
import { Column } from '../../components/Layout';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SwitchField } from '../../components/SwitchField';
import { TextField } from '../../components/TextField';
import { RESOURCES } from '../../constants/resources';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNextField } from '../../hooks/useNextField';
import { useServerMutation } from '../../hooks/useServerMutation';
import { commonStrings } from '../../i18n/common';
import { subcompetencyStrings } from '../../i18n/milestones';
import { questionStrings } from '../../i18n/questions';
import { getSubcompetenciesQuery, saveSubcompetency } from '../../services/milestonesApi';
import { MAX_MILESTONE_LEVEL } from '../../utils/answers';
import { buildNameRules, buildTextRules } from '../../utils/formRules';

const LEVEL_INDEXES = Array.from({ length: MAX_MILESTONE_LEVEL }, (_, index) => index);
const NEW_SUBCOMPETENCY = {
  code: '',
  title: '',
  competency: '',
  levelDescriptions: [],
  isArchived: false,
};

export function SubcompetencyFormScreen({ route }) {
  const id = route.params?.id;
  const query = useQuery(getSubcompetenciesQuery());
  const subcompetency = id
    ? query.data?.find((candidate) => candidate.id === id)
    : NEW_SUBCOMPETENCY;
  if (!subcompetency)
    return <QueryFallbackScreen isModal title={subcompetencyStrings.editTitle} query={query} />;

  const competencyNames = groupByCompetency(query.data ?? []).map((group) => group.name);
  return <SubcompetencyForm subcompetency={subcompetency} competencyNames={competencyNames} />;
}

function SubcompetencyForm({ subcompetency, competencyNames }) {
  const isStored = Boolean(subcompetency.id);
  const levelDescriptions = LEVEL_INDEXES.map(
    (index) => subcompetency.levelDescriptions[index] ?? '',
  );
  const form = useForm({ defaultValues: { ...subcompetency, levelDescriptions } });
  const { control } = form;
  const [titleRef, nextKeyProps] = useNextField();
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  const saveMutation = useServerMutation({
    sendRequest: saveSubcompetency,
    resources: [RESOURCES.subcompetencies, RESOURCES.templates],
    form,
    successMessage: subcompetencyStrings.saved,
    onSuccess: () => leaveScreen(),
  });

  return (
    <Screen
      isModal
      title={isStored ? subcompetencyStrings.editTitle : subcompetencyStrings.addTitle}
      footer={
        <Button
          label={commonStrings.save}
          isBusy={saveMutation.isPending}
          onPress={form.handleSubmit((values) => saveMutation.mutate(values))}
        />
      }
    >
      <ScrollBody gap="lg">
        <ControlledField
          control={control}
          name="code"
          rules={buildNameRules(subcompetencyStrings.codeRequired)}
          component={TextField}
          label={subcompetencyStrings.code}
          placeholder={subcompetencyStrings.codePlaceholder}
          autoCapitalize="characters"
          autoCorrect={false}
          {...nextKeyProps}
        />
        <ControlledField
          control={control}
          name="title"
          rules={buildNameRules(subcompetencyStrings.nameRequired)}
          component={TextField}
          label={subcompetencyStrings.name}
          ref={titleRef}
          placeholder={subcompetencyStrings.namePlaceholder}
        />
        <ControlledField
          control={control}
          name="competency"
          rules={buildNameRules(subcompetencyStrings.competencyRequired)}
          component={CompetencyField}
          names={competencyNames}
        />
        {isStored && (
          <SwitchField
            control={control}
            name="isArchived"
            label={subcompetencyStrings.isArchived}
            hint={subcompetencyStrings.isArchivedHint}
          />
        )}

        <Column gap="none">
          <AppText role="heading" variant="section">
            {subcompetencyStrings.levelDescriptions}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {subcompetencyStrings.levelDescriptionsHint}
          </AppText>
        </Column>
        {LEVEL_INDEXES.map((index) => (
          <ControlledField
            key={index}
            control={control}
            name={`levelDescriptions.${index}`}
            rules={buildTextRules()}
            component={TextField}
            label={questionStrings.formatLevel(index + 1)}
            multiline
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}

function CompetencyField({ names, value, onChange, error }) {
  return (
    <Column gap="sm">
      <TextField
        label={subcompetencyStrings.competency}
        placeholder={subcompetencyStrings.competencyPlaceholder}
        hint={subcompetencyStrings.competencyHint}
        value={value}
        onChange={onChange}
        error={error}
      />
      {names.length > 0 && (
        <ChipGroup
          options={names.map((name) => ({ value: name, label: name }))}
          value={value}
          onChange={onChange}
        />
      )}
    </Column>
  );
}
