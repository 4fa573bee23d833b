import { StyleSheet } from 'react-native';
import { SIZE_TOKENS } from '../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, accessibilityLabel, color, style, ...touchableProps }) {
  return (
    <Touchable aria-label={accessibilityLabel} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE_TOKENS.touchTarget,
    height: SIZE_TOKENS.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
