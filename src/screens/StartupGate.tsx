import type {ReactNode} from 'react';
import Failure from '../components/Failure';
import Spinner from '../components/Spinner';
import {useStartup} from '../hooks/useStartup';

interface Props {
  children: ReactNode;
}

/** Holds the app back until its database is open. */
const StartupGate = ({children}: Props): ReactNode => {
  const {isSuccess, isFetching, error, refetch} = useStartup();
  if (isSuccess) {
    return children;
  }
  return error && !isFetching ? (
    <Failure title="Card Companion could not start" error={error} onRetry={refetch} />
  ) : (
    <Spinner caption="Opening the card database…" />
  );
};

export default StartupGate;
