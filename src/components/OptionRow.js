import { StyleSheet, View } from 'react-native';
import { COLOR_TOKENS, RADIUS_TOKENS, SIZE_TOKENS, SPACING_TOKENS } from '../constants/theme';
import AppText from './AppText';
import CardHeader from './CardHeader';
import Icon from './Icon';
import Touchable from './Touchable';

/** One choice in a list of choices. */
export default function OptionRow({ label, description, statusStyle, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={styles.text}>
        <CardHeader title={label} titleVariant="label" statusStyle={statusStyle} />
        {description && <AppText variant="detail">{description}</AppText>}
      </View>
      {isSelected && <Icon name="check-circle" color={COLOR_TOKENS.brand} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_TOKENS.sm,
    minHeight: SIZE_TOKENS.glovedTouchTarget,
    padding: SPACING_TOKENS.md,
    borderWidth: 2,
    borderColor: COLOR_TOKENS.divider,
    borderRadius: RADIUS_TOKENS.card,
    backgroundColor: COLOR_TOKENS.card,
  },
  selectedRow: { borderColor: COLOR_TOKENS.brand, backgroundColor: COLOR_TOKENS.brandSurface },
  text: { flex: 1, gap: 2 },
});
