import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { useAnnouncement } from '../hooks/useAnnouncement';

/** Puts a label above a control, and its error and hint below it. */
export function FieldFrame({ label, hint, error, children }) {
  return (
    <Column gap="sm">
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <Row align="flex-start">
      <Icon name="alert-circle" size={19} color="danger" />
      <AppText role="alert" variant="label" color="danger">
        {message}
      </AppText>
    </Row>
  );
}
