import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING_TOKENS } from '../constants/theme';
import useScrollContentStyle from '../hooks/useScrollContentStyle';
import BottomSheet from './BottomSheet';
import EmptyState from './EmptyState';
import OptionRow from './OptionRow';
import PagedList from './PagedList';
import SearchField from './SearchField';

const NO_MATCH_STATE = (
  <EmptyState icon="search-off" title="No match" hint="Try a different search." />
);

/**
 * options is [{ value, label, description?, statusStyle? }]. A tap calls onSelect(option) and onClose.
 * searchProps adds a SearchField. query is the usePagedQuery result that options come from, if any.
 */
export default function SelectionSheet({
  title,
  options,
  selectedValue,
  searchProps,
  query,
  emptyState = NO_MATCH_STATE,
  onSelect,
  onClose,
}) {
  const contentStyle = useScrollContentStyle();

  function renderOption({ item: option }) {
    const selectOption = () => {
      onClose();
      onSelect(option);
    };
    return (
      <OptionRow {...option} isSelected={option.value === selectedValue} onPress={selectOption} />
    );
  }

  const listProps = {
    data: options,
    renderItem: renderOption,
    keyExtractor: (option) => String(option.value),
    contentContainerStyle: [contentStyle, styles.options],
    keyboardShouldPersistTaps: 'handled',
  };

  return (
    <BottomSheet title={title} isFullHeight={Boolean(searchProps)} onClose={onClose}>
      {searchProps && (
        <View style={styles.search}>
          <SearchField {...searchProps} />
        </View>
      )}
      {query ? (
        <PagedList query={query} emptyState={emptyState} {...listProps} />
      ) : (
        <FlatList ListEmptyComponent={emptyState} {...listProps} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingTop: SPACING_TOKENS.md,
    paddingBottom: SPACING_TOKENS.xs,
    paddingHorizontal: SPACING_TOKENS.lg,
  },
  options: { gap: SPACING_TOKENS.sm },
});
