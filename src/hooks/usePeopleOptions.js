import { useQuery } from '@tanstack/react-query';

import { useSession } from './useSession';
import { USER_ROLES } from '../constants/roles';
import { commonStrings } from '../i18n/common';
import { getPeopleQuery } from '../services/peopleApi';
import { formatRoles, holdsRole } from '../utils/people';
import { joinDetails } from '../utils/text';

const NO_PEOPLE = [];
const choicesCaches = new WeakMap();

function buildGroups(members) {
  const trainees = members.filter((person) => holdsRole(person, USER_ROLES.trainee));
  const pgyLevels = [...new Set(trainees.map((person) => person.pgyLevel).filter(Boolean))];

  const roleGroups = Object.values(USER_ROLES).map((role) => ({
    label: commonStrings.groups[role],
    people: members.filter((person) => holdsRole(person, role)),
  }));
  const levelGroups = pgyLevels
    .sort((first, second) => first - second)
    .map((level) => ({
      label: commonStrings.formatPgyLevel(level),
      people: trainees.filter((person) => person.pgyLevel === level),
    }));

  return [{ label: commonStrings.groups.everyone, people: members }, ...roleGroups, ...levelGroups]
    .filter((group) => group.people.length > 0)
    .map(({ label, people }) => ({ label, values: people.map((person) => person.id) }));
}

function buildChoices(everyone, { role, includesInstitution, excludedId, programId }) {
  const eligiblePeople = everyone.filter(
    (person) => person.id !== excludedId && (!role || holdsRole(person, role)),
  );
  const members = eligiblePeople.filter((person) => person.programId === programId);
  const others = eligiblePeople.filter((person) => person.programId !== programId);
  const people = includesInstitution ? [...members, ...others] : members;

  const options = people.map((person) => ({
    value: person.id,
    label: person.displayName,
    description: joinDetails(
      formatRoles(person),
      person.programId !== programId && person.programName,
    ),
    hasAvatar: true,
  }));
  return { people, options, groups: buildGroups(members) };
}

/** Builds the choices once per response and `filter`, for all screens and visits. */
function getChoices(everyone, filter) {
  if (!choicesCaches.has(everyone)) choicesCaches.set(everyone, new Map());
  const cache = choicesCaches.get(everyone);

  const cacheKey = JSON.stringify(filter);
  if (!cache.has(cacheKey)) cache.set(cacheKey, buildChoices(everyone, filter));
  return cache.get(cacheKey);
}

/**
 * Returns people as picker `options`, and the `groups` that the user's program has among them.
 * They are the program's members, followed with `includesInstitution` by everyone else.
 */
export function usePeopleOptions({ role, includesInstitution = false, excludedId } = {}) {
  const { programId } = useSession().user;
  const query = useQuery(getPeopleQuery());
  const filter = { role, includesInstitution, excludedId, programId };
  return { ...getChoices(query.data ?? NO_PEOPLE, filter), query };
}
