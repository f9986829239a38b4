import type {ReactElement, ReactNode} from 'react';
import {ErrorState} from './ErrorState';
import {ScreenScrollView} from './Screen';
import {Skeleton} from './Skeleton';

interface Props<Data> {
  /** The result of an RTK Query hook. */
  query: {currentData?: Data; isError: boolean; refetch: () => unknown};
  skeletonHeights: number[];
  children: (data: Data) => ReactNode;
}

/**
 * Fills a `Screen` with a query's loading, error or loaded state. It reads `currentData`, because
 * `data` keeps the previous arguments' result, which can be another card holder's.
 */
export function QueryView<Data>({query, skeletonHeights, children}: Props<Data>): ReactElement {
  if (query.isError) {
    return <ErrorState cause="loadFailed" onRetry={query.refetch} />;
  }
  if (query.currentData === undefined) {
    return (
      <ScreenScrollView>
        <Skeleton cardHeights={skeletonHeights} />
      </ScreenScrollView>
    );
  }
  return <>{children(query.currentData)}</>;
}
