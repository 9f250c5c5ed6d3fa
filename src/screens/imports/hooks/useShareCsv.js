import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useServices';

/** Returns `shareCsv(fileName, content)`, which resolves with false after it shows a failure. */
export function useShareCsv() {
  const { shareSheet } = useServices().adapters;
  const { showError } = useFeedback();

  return async function shareCsv(fileName, content) {
    try {
      await shareSheet.shareContent({ fileName, mimeType: 'text/csv', content });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
