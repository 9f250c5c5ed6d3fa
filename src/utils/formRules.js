// react-hook-form rules for the limits that the server applies to all text.
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../constants/limits';
import { commonStrings } from '../i18n/common';

function buildLengthCheck(maxLength) {
  return (value) =>
    [...(value ?? '')].length <= maxLength || commonStrings.formatTooLong(maxLength);
}

function buildRules(maxLength, requiredMessage) {
  const checkPresence = (value) => !requiredMessage || Boolean(value?.trim()) || requiredMessage;
  return { validate: { checkPresence, checkLength: buildLengthCheck(maxLength) } };
}

/** For a name or title. Without `requiredMessage`, the field is optional. */
export function buildNameRules(requiredMessage) {
  return buildRules(MAX_NAME_LENGTH, requiredMessage);
}

/** For free text. Without `requiredMessage`, the field is optional. */
export function buildTextRules(requiredMessage) {
  return buildRules(MAX_TEXT_LENGTH, requiredMessage);
}
