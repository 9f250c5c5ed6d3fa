import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { LinkRow } from '../../../components/LinkRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { checklistStrings } from '../../../i18n/admin';
import { commonStrings } from '../../../i18n/common';

function listSteps(overview) {
  return [
    {
      isDone: overview.otherMemberCount > 0,
      icon: 'people-outline',
      title: checklistStrings.people,
      hint: checklistStrings.peopleHint,
      routeName: ROUTE_NAMES.people,
    },
    {
      isDone: overview.procedureTypeCount > 0,
      // Some specialties log no procedures.
      isOptional: true,
      icon: 'medkit-outline',
      title: checklistStrings.procedureTypes,
      hint: checklistStrings.procedureTypesHint,
      routeName: ROUTE_NAMES.procedureTypes,
    },
    {
      isDone: overview.subcompetencyCount > 0,
      icon: 'stats-chart-outline',
      title: checklistStrings.subcompetencies,
      hint: checklistStrings.subcompetenciesHint,
      routeName: ROUTE_NAMES.subcompetencies,
    },
    {
      isDone: overview.formCount > 0,
      icon: 'documents-outline',
      title: checklistStrings.forms,
      hint: checklistStrings.formsHint,
      routeName: overview.formCount > 0 ? ROUTE_NAMES.templates : ROUTE_NAMES.newTemplate,
    },
    {
      isDone: Boolean(overview.scheduleEnd),
      icon: 'calendar-outline',
      title: checklistStrings.schedule,
      hint: checklistStrings.scheduleHint,
      routeName: ROUTE_NAMES.programSchedule,
    },
  ];
}

/** Leads a new program through its setup, and renders nothing once the required steps are done. */
export function SetupChecklist({ overview }) {
  const steps = listSteps(overview);
  const doneCount = steps.filter((step) => step.isDone).length;
  if (steps.every((step) => step.isDone || step.isOptional)) return null;

  return (
    <Card gap="sm">
      <AppText role="heading" variant="section">
        {checklistStrings.title}
      </AppText>
      <ProgressBar
        value={doneCount}
        max={steps.length}
        label={checklistStrings.title}
        caption={checklistStrings.formatProgress(doneCount, steps.length)}
      />
      <Column gap="none">
        {steps.map(({ isDone, icon, title, hint, routeName }) => (
          <LinkRow
            key={title}
            icon={isDone ? 'checkmark' : icon}
            tone={isDone ? 'success' : 'accent'}
            title={title}
            subtitle={isDone ? commonStrings.done : hint}
            routeName={routeName}
          />
        ))}
      </Column>
    </Card>
  );
}
