import { useWatch } from 'react-hook-form';

import { SelfAssessmentNotice } from './SelfAssessmentNotice';
import { ControlledField } from '../../../components/ControlledField';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import { templateStrings } from '../../../i18n/templates';
import { buildNameRules } from '../../../utils/formRules';
import { isAboutOtherPerson } from '../templateKinds';

const UNAVAILABLE_SWITCH_PROPS = {
  value: false,
  disabled: true,
  hint: templateStrings.unavailableWhenAnonymous,
};

export function TemplateSettings({ control, kind, isStored }) {
  return (
    <>
      <ControlledField
        control={control}
        name="name"
        rules={buildNameRules(templateStrings.nameRequired)}
        component={TextField}
        label={templateStrings.name}
        hint={isStored && templateStrings.editHint}
      />
      {kind === 'focused' && (
        <ControlledField
          control={control}
          name="competency"
          rules={buildNameRules()}
          component={TextField}
          label={templateStrings.competency}
          hint={templateStrings.competencyHint}
        />
      )}
      {kind === 'self' && <SelfAssessmentNotice />}
      {isAboutOtherPerson(kind) && <TemplateSwitches control={control} />}
    </>
  );
}

function TemplateSwitches({ control }) {
  const isAnonymous = useWatch({ control, name: 'isAnonymous' });

  return (
    <RowGroup>
      <ControlledField
        control={control}
        name="requiresSubjectSignature"
        component={SwitchRow}
        label={templateStrings.requiresSubjectSignature}
        hint={templateStrings.requiresSubjectSignatureHint}
        {...(isAnonymous && UNAVAILABLE_SWITCH_PROPS)}
      />
      <ControlledField
        control={control}
        name="isOnDemand"
        component={SwitchRow}
        label={templateStrings.isOnDemand}
        hint={templateStrings.isOnDemandHint}
        {...(isAnonymous && UNAVAILABLE_SWITCH_PROPS)}
      />
      <ControlledField
        control={control}
        name="isAnonymous"
        component={SwitchRow}
        label={templateStrings.isAnonymous}
        hint={templateStrings.isAnonymousHint}
      />
    </RowGroup>
  );
}
