import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { importStrings } from '../../../i18n/imports';
import { buildOptions } from '../../../utils/collections';

const DATE_ORDER_OPTIONS = buildOptions(importStrings.dateOrders);

export function ImportOptions({ request: { kind, file, params }, dateOrderQuestion, onChange }) {
  return (
    <>
      <RowGroup>
        <ListRow
          tone="success"
          icon="document-text-outline"
          title={file.name}
          subtitle={importStrings.kinds[kind].title}
        />
        {kind === 'schedule' && (
          <SwitchRow
            label={importStrings.replace}
            hint={importStrings.replaceHint}
            value={Boolean(params.replace)}
            onChange={(replace) => onChange({ replace })}
          />
        )}
      </RowGroup>
      {dateOrderQuestion && (
        <Notice
          tone="info"
          icon="help-circle-outline"
          title={importStrings.dateOrderTitle}
          message={dateOrderQuestion}
        />
      )}
      {(dateOrderQuestion || params.dateOrder) && (
        <ChoiceGroup
          label={importStrings.dateOrderLabel}
          options={DATE_ORDER_OPTIONS}
          value={params.dateOrder}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
    </>
  );
}
