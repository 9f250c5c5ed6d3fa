import { LinkRow } from '../../../components/LinkRow';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { checkInStrings } from '../../../i18n/conferences';

export function ScannerLinkRow() {
  return (
    <LinkRow
      tone="accent"
      icon="qr-code-outline"
      title={checkInStrings.scan}
      subtitle={checkInStrings.scanHint}
      routeName={ROUTE_NAMES.checkIn}
    />
  );
}
