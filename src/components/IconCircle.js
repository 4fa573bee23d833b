import { StyleSheet, View } from 'react-native';
import { COLOR_TOKENS, SIZE_TOKENS } from '../constants/theme';
import Icon from './Icon';

export default function IconCircle({
  icon,
  diameter = 36,
  color = COLOR_TOKENS.brandDark,
  backgroundColor = COLOR_TOKENS.brandSurface,
}) {
  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter, borderRadius: diameter / 2, backgroundColor },
      ]}
    >
      <Icon name={icon} size={SIZE_TOKENS.mediumIcon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
