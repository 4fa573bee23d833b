import { COLOR_TOKENS } from '../constants/theme';
import AppText from './AppText';

export default function FieldError({ message }) {
  if (!message) {
    return null;
  }
  return (
    <AppText variant="detail" color={COLOR_TOKENS.danger} role="alert" aria-live="polite">
      {message}
    </AppText>
  );
}
