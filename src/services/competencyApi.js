import { defineFullListQuery } from './queryDefinitions';
import { RESOURCES } from '../constants/resources';

/** Data: every {@link import('./apiTypes').ProcedureType} of the program, archived ones too. */
export function getProcedureTypesQuery() {
  return defineFullListQuery({
    path: '/procedure-types',
    resources: [RESOURCES.procedureTypes],
    isPersisted: true,
  });
}

/**
 * Data: one {@link import('./apiTypes').CompetencyReport} per procedure type, by name.
 *
 * @param {string} userId
 */
export function getCompetencyReportsQuery(userId) {
  return defineFullListQuery({
    path: '/competency-reports',
    params: { userId },
    resources: [RESOURCES.procedureLogs, RESOURCES.procedureTypes],
    isPersisted: true,
  });
}

/**
 * @param {import('axios').AxiosInstance} apiClient
 * @param {Partial<import('./apiTypes').ProcedureType>} procedureType Without `id`, a new one.
 * @returns {Promise<import('./apiTypes').ProcedureType>}
 */
export function saveProcedureType(apiClient, { id, ...fields }) {
  return id
    ? apiClient.patch(`/admin/procedure-types/${id}`, fields)
    : apiClient.post('/admin/procedure-types', fields);
}
