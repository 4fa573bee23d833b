import { StyleSheet, View } from 'react-native';
import { SPACING_TOKENS } from '../constants/theme';
import AppText from './AppText';
import StatusPill from './StatusPill';

/** statusStyle is an entry of constants/statusStyles. The pill wraps below a long title. */
export default function CardHeader({ title, titleVariant = 'title', statusStyle }) {
  return (
    <View style={styles.header}>
      <AppText variant={titleVariant}>{title}</AppText>
      {statusStyle && <StatusPill {...statusStyle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING_TOKENS.sm,
    rowGap: SPACING_TOKENS.xs,
  },
});
