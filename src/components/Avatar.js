import { StyleSheet, View } from 'react-native';
import { COLOR_TOKENS } from '../constants/theme';
import { formatInitials } from '../utils/textFormats';
import AppText from './AppText';

const FONT_SIZE_RATIO = 0.38;

export default function Avatar({ name, diameter = 36, backgroundColor = COLOR_TOKENS.brand }) {
  const circleStyle = {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    backgroundColor,
  };

  return (
    <View aria-hidden style={[styles.avatar, circleStyle]}>
      <AppText
        variant="title"
        color={COLOR_TOKENS.textInverse}
        allowFontScaling={false}
        style={{ fontSize: diameter * FONT_SIZE_RATIO }}
      >
        {formatInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: COLOR_TOKENS.card,
  },
});
