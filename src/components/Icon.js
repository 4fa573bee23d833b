import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { COLOR_TOKENS, SIZE_TOKENS } from '../constants/theme';

/** A decorative icon. The text or control beside it carries the accessibility label. */
export default function Icon({
  name,
  size = SIZE_TOKENS.icon,
  color = COLOR_TOKENS.textSecondary,
  ...textProps
}) {
  return <MaterialIcons name={name} size={size} color={color} aria-hidden {...textProps} />;
}
