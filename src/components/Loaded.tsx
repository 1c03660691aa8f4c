import type {QueryObserverBaseResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import Failure from './Failure';

interface Props<Data> {
  query: Pick<QueryObserverBaseResult<Data>, 'data' | 'error'> & {refetch: () => unknown};
  children: (data: Data) => ReactNode;
}

/** Shows a local query's data or its failure. It answers too soon for a spinner to help. */
const Loaded = <Data,>({query, children}: Props<Data>): ReactNode => {
  if (query.error) {
    return <Failure title="This could not be read" error={query.error} onRetry={query.refetch} />;
  }
  return query.data === undefined ? null : children(query.data);
};

export default Loaded;
