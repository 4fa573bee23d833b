import { getErrorMessage } from '../utils/errorMessages';
import Button from './Button';
import Notice from './Notice';

export default function RetryNotice({ title, error, onRetry }) {
  return (
    <Notice severity="warning" title={title} message={getErrorMessage(error)}>
      <Button label="Try again" variant="outline" onPress={onRetry} />
    </Notice>
  );
}
