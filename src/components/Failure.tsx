import {messageOf} from '../domain/errors';
import Button from './Button';
import EmptyState from './EmptyState';

interface Props {
  title: string;
  error: unknown;
  onRetry: () => void;
}

const Failure = ({title, error, onRetry}: Props) => (
  <EmptyState icon="alert-circle-outline" title={title} hint={messageOf(error)}>
    <Button label="Retry" icon="refresh" onPress={onRetry} />
  </EmptyState>
);

export default Failure;
