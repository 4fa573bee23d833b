import { StyleSheet } from 'react-native';
import { COLOR_TOKENS, RADIUS_TOKENS, SIZE_TOKENS } from '../constants/theme';

/** The box that text, search, select and picker fields share. */
export default StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE_TOKENS.input,
    borderWidth: 1,
    borderColor: COLOR_TOKENS.inputBorder,
    borderRadius: RADIUS_TOKENS.control,
    backgroundColor: COLOR_TOKENS.card,
  },
  focused: { borderColor: COLOR_TOKENS.text, boxShadow: `0 0 0 1px ${COLOR_TOKENS.text}` },
  invalid: { borderColor: COLOR_TOKENS.danger, boxShadow: `0 0 0 1px ${COLOR_TOKENS.danger}` },
  readOnly: { borderColor: COLOR_TOKENS.divider, backgroundColor: COLOR_TOKENS.disabledSurface },
});
