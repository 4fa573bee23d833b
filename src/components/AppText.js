import { StyleSheet, Text } from 'react-native';
import { COLOR_TOKENS, TYPOGRAPHY_TOKENS } from '../constants/theme';

/** variant is a key of TYPOGRAPHY_TOKENS. */
export default function AppText({ variant = 'body', color, isCentered, style, ...textProps }) {
  return (
    <Text
      style={[
        styles.text,
        TYPOGRAPHY_TOKENS[variant],
        color && { color },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // flexShrink lets text wrap inside a row instead of overflowing it.
  text: { color: COLOR_TOKENS.text, flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
});
