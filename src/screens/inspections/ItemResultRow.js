import { ITEM_RESULT, ITEM_RESULT_LABELS } from '@rigwalk/common';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { COLOR_TOKENS, RADIUS_TOKENS, SIZE_TOKENS, SPACING_TOKENS } from '../../constants/theme';
import ItemResultPhoto from './ItemResultPhoto';

const RESULT_STYLES = {
  [ITEM_RESULT.PASS]: { icon: 'check', color: COLOR_TOKENS.success },
  [ITEM_RESULT.DEFECT]: { icon: 'warning', color: COLOR_TOKENS.danger },
};

/**
 * One answer. The rows of a section are separate list cells that join to look like one card.
 * A defect's note and photo are in its ReportedDefectCard instead.
 */
function ItemResultRow({ itemResult, isFirst, isLast }) {
  const { icon, color } = RESULT_STYLES[itemResult.result];

  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <View accessible style={styles.answer}>
        <AppText style={styles.label}>{itemResult.item_label}</AppText>
        <Icon name={icon} size={SIZE_TOKENS.mediumIcon} color={color} />
        <AppText variant="label" color={color}>
          {ITEM_RESULT_LABELS[itemResult.result]}
        </AppText>
      </View>
      {itemResult.result === ITEM_RESULT.PASS && (
        <>
          {itemResult.note && <AppText variant="detail">{itemResult.note}</AppText>}
          <ItemResultPhoto itemResult={itemResult} />
        </>
      )}
    </View>
  );
}

export default memo(ItemResultRow);

const styles = StyleSheet.create({
  row: {
    gap: SPACING_TOKENS.sm,
    paddingHorizontal: SPACING_TOKENS.lg,
    paddingVertical: SPACING_TOKENS.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: COLOR_TOKENS.divider,
    backgroundColor: COLOR_TOKENS.card,
  },
  firstRow: {
    marginTop: SPACING_TOKENS.md,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS_TOKENS.card,
    borderTopRightRadius: RADIUS_TOKENS.card,
  },
  lastRow: {
    borderBottomLeftRadius: RADIUS_TOKENS.card,
    borderBottomRightRadius: RADIUS_TOKENS.card,
  },
  answer: { flexDirection: 'row', alignItems: 'center', gap: SPACING_TOKENS.xs },
  label: { flex: 1, marginRight: SPACING_TOKENS.sm },
});
