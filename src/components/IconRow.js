import { StyleSheet, View } from 'react-native';
import { SIZE_TOKENS, SPACING_TOKENS } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

/** One line of a card. A color also makes the text bold. */
export default function IconRow({ icon, text, color }) {
  return (
    <View style={styles.row}>
      <Icon
        name={icon}
        size={SIZE_TOKENS.smallIcon}
        color={color}
        allowFontScaling
        style={styles.icon}
      />
      <AppText variant={color ? 'detailStrong' : 'detail'} color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING_TOKENS.sm },
  icon: { marginTop: 2 },
});
