import { StyleSheet, View } from 'react-native';
import { COLOR_TOKENS, RADIUS_TOKENS, SHADOW_TOKENS, SPACING_TOKENS } from '../constants/theme';
import Touchable from './Touchable';

/** A white card. With onPress, the whole card is one button. */
export default function Card({ stripeColor, style, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  const stripeStyle = stripeColor && [styles.stripe, { borderLeftColor: stripeColor }];

  return <Container style={[styles.card, stripeStyle, style]} {...containerProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING_TOKENS.sm,
    padding: SPACING_TOKENS.lg,
    borderRadius: RADIUS_TOKENS.card,
    backgroundColor: COLOR_TOKENS.card,
    boxShadow: SHADOW_TOKENS.card,
  },
  stripe: { borderLeftWidth: 4 },
});
