import { formatInteger } from '@rigwalk/common';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Notice from '../../../components/Notice';
import { COLOR_TOKENS, RADIUS_TOKENS, SPACING_TOKENS } from '../../../constants/theme';
import { formatCount } from '../../../utils/textFormats';

function CountTile({ label, count, color }) {
  const backgroundColor = count > 0 ? color : COLOR_TOKENS.disabledSurface;
  const textColor = count > 0 ? COLOR_TOKENS.textInverse : COLOR_TOKENS.textSecondary;

  return (
    <View
      accessible
      aria-label={`${label}: ${formatInteger(count)}`}
      style={[styles.tile, { backgroundColor }]}
    >
      <AppText variant="heading" color={textColor}>
        {formatInteger(count)}
      </AppText>
      <AppText variant="caption" color={textColor}>
        {label}
      </AppText>
    </View>
  );
}

export default function ImportCounts({ result }) {
  return (
    <>
      <View style={styles.tiles}>
        <CountTile label="To add" count={result.created_count} color={COLOR_TOKENS.success} />
        <CountTile label="Skipped" count={result.skipped_count} color={COLOR_TOKENS.charcoal} />
        <CountTile label="Can't add" count={result.errors.length} color={COLOR_TOKENS.danger} />
      </View>
      {result.created_count === 0 && (
        <AppText variant="label">This file has no new vehicles.</AppText>
      )}
      {result.warnings.length > 0 && (
        <Notice
          severity="warning"
          message={`Check ${formatCount(result.warnings.length, 'warning')} below.`}
        />
      )}
      {result.skipped_count > 0 && (
        <AppText variant="detail">
          A row is skipped when you already have its unit number, or the file repeats it.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING_TOKENS.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '30%',
    paddingHorizontal: SPACING_TOKENS.xs,
    paddingVertical: SPACING_TOKENS.md,
    borderRadius: RADIUS_TOKENS.card,
  },
});
