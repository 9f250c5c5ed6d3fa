import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../../components/EmptyState';
import { FieldFrame } from '../../../components/FieldFrame';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { RowGroup } from '../../../components/RowGroup';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useSession } from '../../../hooks/useSession';
import { feedbackStrings } from '../../../i18n/feedback';
import { taskStrings } from '../../../i18n/tasks';
import { joinDetails } from '../../../utils/text';

/** Chooses one of the query's on-demand templates. With a `value`, null too, rows are radios. */
export function TemplateRows({ label, error, query, value, onChange }) {
  function renderRow(template) {
    const { id, name, competency, questions } = template;
    return (
      <ListRow
        key={id}
        icon="create-outline"
        tone="accent"
        title={name}
        subtitle={joinDetails(
          competency !== name && competency,
          taskStrings.formatQuestionCount(questions.length),
        )}
        onPress={() => onChange(template)}
        {...(value !== undefined && { role: 'radio', isChecked: value?.id === id })}
      />
    );
  }

  return (
    <FieldFrame label={label} error={error}>
      <QueryView query={query}>
        {(templates) =>
          templates.length > 0 ? (
            <RowGroup>{templates.map(renderRow)}</RowGroup>
          ) : (
            <NoTemplatesState />
          )
        }
      </QueryView>
    </FieldFrame>
  );
}

function NoTemplatesState() {
  const navigation = useNavigation();
  const { isAdmin } = useSession();

  return (
    <EmptyState
      icon="documents-outline"
      title={feedbackStrings.noFormsTitle}
      message={isAdmin ? feedbackStrings.noFormsAdminMessage : feedbackStrings.noFormsMessage}
      action={
        isAdmin && {
          label: feedbackStrings.openForms,
          onPress: () => navigation.navigate(ROUTE_NAMES.templates),
        }
      }
    />
  );
}
