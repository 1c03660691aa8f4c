import type {ReactNode} from 'react';
import Failure from '../components/Failure';
import Spinner from '../components/Spinner';
import {useStartup} from '../hooks/useStartup';

interface Props {
  children: ReactNode;
}

/** Holds the app back until its database is open. */
const StartupGate = ({children}: Props): ReactNode => {
  const {isReady, percent, error, retry} = useStartup();
  if (isReady) {
    return children;
  }
  if (error) {
    return <Failure title="Card Companion could not start" error={error} onRetry={retry} />;
  }
  return (
    <Spinner
      caption={
        percent === null || percent === 100
          ? 'Opening the card database…'
          : `Downloading the cards for offline use… ${percent}%`
      }
    />
  );
};

export default StartupGate;
