import { useInfiniteQuery } from '@tanstack/react-query';

import { TemplateResultsCard } from './TemplateResultsCard';
import { Notice } from '../../../components/Notice';
import { QueryList } from '../../../components/QueryList';
import { feedbackStrings } from '../../../i18n/feedback';
import { getAnonymousSummariesQuery } from '../../../services/feedbackApi';

export function AnonymousSummaryList() {
  const query = useInfiniteQuery(getAnonymousSummariesQuery());

  return (
    <QueryList
      query={query}
      hasCardItems
      renderItem={(results) => <TemplateResultsCard results={results} isAnonymous />}
      getKey={(results) => results.templateId}
      header={
        query.data?.length > 0 && (
          <Notice
            tone="violet"
            icon="shield-checkmark-outline"
            title={feedbackStrings.anonymousTitle}
            message={feedbackStrings.anonymousMessage}
          />
        )
      }
      empty={{
        icon: 'eye-off-outline',
        tone: 'violet',
        title: feedbackStrings.anonymousEmptyTitle,
        message: feedbackStrings.anonymousEmptyMessage,
      }}
    />
  );
}
