import { defineFullListQuery } from './queryDefinitions';
import { RESOURCES } from '../constants/resources';

/** Data: every active {@link import('./apiTypes').Person} of the institution, by name. */
export function getPeopleQuery() {
  return defineFullListQuery({ path: '/people', resources: [RESOURCES.users], isPersisted: true });
}
