import { defineFullListQuery } from './queryDefinitions';
import { RESOURCES } from '../constants/resources';

/** Data: every unarchived {@link import('./apiTypes').FormTemplate} of the program. */
export function getTemplatesQuery() {
  return defineFullListQuery({ path: '/admin/templates', resources: [RESOURCES.templates] });
}
