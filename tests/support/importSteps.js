import { renderApp } from './renderApp';
import { pressButton } from './userSteps';
import { ROUTE_NAMES } from '../../src/constants/routeNames';

export function buildPickedCsv(lines) {
  const file = new File([lines.join('\n')], 'upload.csv');
  return { name: file.name, byteCount: file.size, formDataPart: file };
}

/** Opens the import of `kind` as `admin`, and chooses a CSV file of `lines`. */
export async function previewCsv(admin, kind, lines) {
  const app = await renderApp(admin, { route: ROUTE_NAMES.imports, params: { kind } });
  app.device.filePicker.pickFile.mockResolvedValue(buildPickedCsv(lines));
  await pressButton('Choose file');
  return app;
}
