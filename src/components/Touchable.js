import { Pressable, StyleSheet } from 'react-native';
import { OPACITY_TOKENS } from '../constants/theme';

/** A Pressable with the app's pressed and disabled appearance. */
export default function Touchable({ role = 'button', disabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY_TOKENS.pressed },
  disabled: { opacity: OPACITY_TOKENS.disabled },
});
