import { AppText } from './AppText';

/** Small centred text, such as the hint above a footer's button. */
export function Footnote({ children }) {
  return (
    <AppText variant="caption" color="textMuted" isCentered>
      {children}
    </AppText>
  );
}
