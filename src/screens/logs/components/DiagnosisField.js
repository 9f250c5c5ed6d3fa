import { Chip, ChipRow } from '../../../components/ChipGroup';
import { Column } from '../../../components/Layout';
import { TextField } from '../../../components/TextField';
import { filterBySearch } from '../../../utils/text';

const MAX_SUGGESTION_COUNT = 6;

/** A text field that suggests the matching diagnoses of `recentLogs`. */
export function DiagnosisField({ recentLogs, ...fieldProps }) {
  const { value, onChange } = fieldProps;
  const diagnoses = [...new Set(recentLogs.map((log) => log.diagnosis))];
  const suggestions = filterBySearch(diagnoses, value, String).slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Column gap="sm">
      <TextField {...fieldProps} />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((diagnosis) => (
            <Chip
              key={diagnosis}
              icon="time-outline"
              label={diagnosis}
              isSelected={diagnosis === value}
              onPress={() => onChange(diagnosis)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
