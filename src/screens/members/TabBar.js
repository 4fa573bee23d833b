import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { COLOR_TOKENS, SIZE_TOKENS } from '../../constants/theme';

function Tab({ label, isSelected, onPress }) {
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <AppText
        variant="label"
        color={isSelected ? COLOR_TOKENS.brandDark : COLOR_TOKENS.textSecondary}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export default function TabBar({ tabs, selectedTab, onSelect }) {
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map((tab) => (
        <Tab
          key={tab.label}
          label={tab.label}
          isSelected={tab === selectedTab}
          onPress={() => onSelect(tab)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: COLOR_TOKENS.card },
  tab: {
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZE_TOKENS.touchTarget,
    borderBottomWidth: 2,
    borderBottomColor: COLOR_TOKENS.divider,
  },
  selectedTab: { borderBottomColor: COLOR_TOKENS.brand },
});
