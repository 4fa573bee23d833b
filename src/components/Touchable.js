import { Pressable, StyleSheet } from 'react-native';
import { OPACITY_TOKENS } from '../constants/theme';
import { isDoubleTap } from './doubleTaps';

// All controls share this, because the second tap of a double tap reaches whichever control has
// replaced the first, such as the main button of the next screen.
let previousTap = null;

/**
 * A Pressable with the app's pressed and disabled appearance. A double tap is one press, unless
 * the control that gets the first tap has allowsDoubleTap.
 */
export default function Touchable({
  role = 'button',
  allowsDoubleTap = false,
  disabled,
  onPress,
  style,
  ...pressableProps
}) {
  function handlePress({ nativeEvent, timeStamp }) {
    const tap = { x: nativeEvent.pageX, y: nativeEvent.pageY, timestampMs: timeStamp };
    if (previousTap && isDoubleTap(previousTap, tap)) {
      return;
    }
    previousTap = allowsDoubleTap ? null : tap;
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY_TOKENS.pressed },
  disabled: { opacity: OPACITY_TOKENS.disabled },
});
