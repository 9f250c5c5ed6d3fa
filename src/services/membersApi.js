import { definePagedQuery, defineQuery } from './queryDefinitions';
import { RESOURCES } from '../constants/resources';

/**
 * @typedef {import('axios').AxiosInstance} ApiClient
 * @typedef {import('./apiTypes').IssuedSetupCode} IssuedSetupCode
 */

export const MEMBER_RESOURCES = [RESOURCES.users];

/**
 * Data: the program's {@link import('./apiTypes').Member} records, by name.
 *
 * @param {{ search?: string, role?: string, isActive?: boolean, hasPassword?: boolean }} params
 */
export function getMembersQuery(params) {
  return definePagedQuery({
    path: '/admin/users',
    params,
    resources: MEMBER_RESOURCES,
    isPersisted: !params.search,
  });
}

/**
 * Data: {@link import('./apiTypes').Member}
 *
 * @param {string} id
 */
export function getMemberQuery(id) {
  return defineQuery({
    path: `/admin/users/${id}`,
    resources: MEMBER_RESOURCES,
    listReference: { id, listPaths: ['/admin/users'] },
  });
}

/** Data: {@link import('./apiTypes').AcademicYearPreview} */
export function getAcademicYearQuery() {
  return defineQuery({ path: '/admin/academic-year', resources: MEMBER_RESOURCES });
}

/**
 * @param {ApiClient} apiClient
 * @param {import('./apiTypes').NewUser} newUser
 * @returns {Promise<import('./apiTypes').CreatedUser>}
 */
export function createMember(apiClient, newUser) {
  return apiClient.post('/admin/users', newUser);
}

/**
 * @param {ApiClient} apiClient
 * @param {{ id: string } & import('./apiTypes').MemberChanges} changes
 * @returns {Promise<import('./apiTypes').Member>}
 */
export function updateMember(apiClient, { id, ...changes }) {
  return apiClient.patch(`/admin/users/${id}`, changes);
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id
 * @returns {Promise<IssuedSetupCode>}
 */
export function inviteMember(apiClient, id) {
  return apiClient.post(`/admin/users/${id}/invite`);
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id
 * @returns {Promise<IssuedSetupCode>}
 */
export function resetMemberPassword(apiClient, id) {
  return apiClient.post(`/admin/users/${id}/reset-password`);
}

/**
 * @param {ApiClient} apiClient
 * @param {import('./apiTypes').AdvanceYearRequest} request
 * @returns {Promise<import('./apiTypes').AcademicYearAdvance>}
 */
export function advanceAcademicYear(apiClient, request) {
  return apiClient.post('/admin/academic-year/advance', request);
}

/**
 * @param {ApiClient} apiClient
 * @param {import('./apiTypes').ChangeEmailRequest} request
 * @returns {Promise<import('./apiTypes').User>}
 */
export function changeOwnEmail(apiClient, request) {
  return apiClient.put('/me/email', request);
}
