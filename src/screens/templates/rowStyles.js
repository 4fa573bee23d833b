import { StyleSheet } from 'react-native';
import { COLOR_TOKENS, RADIUS_TOKENS, SIZE_TOKENS, SPACING_TOKENS } from '../../constants/theme';

/** The draggable row of an item or a section. */
export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE_TOKENS.glovedTouchTarget,
    // DraggableFlatList shifts cells by their measured height, which includes a margin but no gap.
    marginBottom: SPACING_TOKENS.sm,
    borderWidth: 1,
    borderColor: COLOR_TOKENS.divider,
    borderRadius: RADIUS_TOKENS.control,
    backgroundColor: COLOR_TOKENS.card,
  },
  highlighted: { borderColor: COLOR_TOKENS.brand, backgroundColor: COLOR_TOKENS.brandSurface },
  text: {
    flex: 1,
    justifyContent: 'center',
    alignSelf: 'stretch',
    paddingVertical: SPACING_TOKENS.sm,
  },
});
