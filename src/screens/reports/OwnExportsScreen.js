import { ExportForm } from './components/ExportForm';
import { exportStrings } from '../../i18n/reports';

export function OwnExportsScreen() {
  return <ExportForm title={exportStrings.ownTitle} />;
}
