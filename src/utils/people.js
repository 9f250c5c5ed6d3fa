import { USER_ROLES } from '../constants/roles';
import { commonStrings } from '../i18n/common';

const TITLE_PATTERN = /^(dr|prof|mr|mrs|ms)\.?\s+/i;

export function holdsRole(person, role) {
  return person.roles.includes(role);
}

function splitName(displayName) {
  const [nameWithoutDegrees] = displayName.split(',');
  return nameWithoutDegrees.replace(TITLE_PATTERN, '').trim().split(/\s+/);
}

export function formatInitials(displayName) {
  const [firstWord, ...otherWords] = splitName(displayName);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** Returns "Dr. Chen" for a name with a title, and the first name otherwise. */
export function formatShortName(displayName) {
  const words = splitName(displayName);
  const title = displayName.match(TITLE_PATTERN)?.[0];
  return title ? `${title}${words.at(-1)}` : words[0];
}

/** Returns, for example, "PGY-2" or "Faculty, Administrator". */
export function formatRoles({ roles, pgyLevel }) {
  return roles
    .map((role) =>
      role === USER_ROLES.trainee && pgyLevel
        ? commonStrings.formatPgyLevel(pgyLevel)
        : commonStrings.roles[role],
    )
    .join(', ');
}
