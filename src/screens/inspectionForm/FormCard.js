import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import { COLOR_TOKENS, SPACING_TOKENS } from '../../constants/theme';

/** A card that is highlighted while one of its fields has an error. */
export default function FormCard({ isInvalid, style, ...cardProps }) {
  return (
    <Card
      collapsable={false}
      style={[styles.card, isInvalid && styles.invalid, style]}
      {...cardProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING_TOKENS.md },
  invalid: {
    backgroundColor: COLOR_TOKENS.dangerSurface,
    boxShadow: `0 0 0 2px ${COLOR_TOKENS.danger}`,
  },
});
