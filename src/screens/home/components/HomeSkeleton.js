import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { homeStrings } from '../../../i18n/home';

/** Has the shape of the action panel and the task counts. */
export function HomeSkeleton() {
  const isCompact = useIsCompact();

  return (
    <>
      <Skeleton shape="tiles" count={1} columnCount={1} />
      <SectionHeader title={homeStrings.toDo} />
      <Skeleton shape="tiles" count={6} columnCount={isCompact ? 2 : 3} />
    </>
  );
}
