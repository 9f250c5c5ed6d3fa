import { EmptyState } from './EmptyState';
import { commonStrings } from '../i18n/common';

export function NoMatchesState({ onClear }) {
  return (
    <EmptyState
      icon="funnel-outline"
      tone="neutral"
      title={commonStrings.noMatchesTitle}
      message={commonStrings.noMatchesMessage}
      action={{ label: commonStrings.clear, onPress: onClear }}
    />
  );
}
