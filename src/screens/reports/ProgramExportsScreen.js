import { ExportForm } from './components/ExportForm';
import { exportStrings } from '../../i18n/reports';

export function ProgramExportsScreen() {
  return <ExportForm title={exportStrings.programTitle} isProgramExport />;
}
