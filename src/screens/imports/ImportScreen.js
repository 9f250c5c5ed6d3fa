import { ColumnGuide } from './components/ColumnGuide';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { importStrings } from '../../i18n/imports';

const KIND_ICONS = {
  roster: { icon: 'people-outline', tone: 'accent' },
  schedule: { icon: 'calendar-outline', tone: 'info' },
  subcompetencies: { icon: 'stats-chart-outline', tone: 'violet' },
  procedures: { icon: 'medkit-outline', tone: 'success' },
};

export function ImportScreen({ kind, onChangeKind, onChooseFile }) {
  return (
    <Screen
      title={importStrings.title}
      footer={
        <>
          <Footnote>{importStrings.formats}</Footnote>
          <Button
            icon="document-attach-outline"
            label={importStrings.chooseFile}
            onPress={onChooseFile}
          />
        </>
      }
    >
      <ScrollBody>
        <Column role="radiogroup" aria-label={importStrings.kindLabel}>
          <RowGroup>
            {Object.entries(KIND_ICONS).map(([value, iconProps]) => (
              <ListRow
                key={value}
                role="radio"
                title={importStrings.kinds[value].title}
                isChecked={value === kind}
                onPress={() => onChangeKind(value)}
                {...iconProps}
              />
            ))}
          </RowGroup>
        </Column>
        <ColumnGuide kind={kind} />
      </ScrollBody>
    </Screen>
  );
}
