import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import { QUERY_KEY } from '../../../constants/queryKeys';
import { SPACING_TOKENS } from '../../../constants/theme';
import useResourceRefresh from '../../../hooks/useResourceRefresh';
import useSearch from '../../../hooks/useSearch';
import useVehicleList from '../../../hooks/useVehicleList';
import EmptyVehicleList from './EmptyVehicleList';
import VehicleFilters from './VehicleFilters';
import VehicleListItem from './VehicleListItem';

function renderVehicleRow({ item }) {
  return <VehicleListItem vehicle={item} />;
}

export default function VehicleListScreen({ navigation, route }) {
  const [filter, setFilter] = useState({ inspected_today: route.params?.inspectedToday });
  const { search, searchProps } = useSearch('Search vehicles');
  const query = useVehicleList({ ...filter, search });
  const refreshProps = useResourceRefresh([QUERY_KEY.VEHICLES, QUERY_KEY.DASHBOARD]);
  const isSearching = search !== undefined;

  const actionBar = (
    <ButtonRow>
      <Button
        label="Import"
        icon="upload-file"
        variant="outline"
        onPress={() => navigation.navigate('VehicleImport')}
      />
      <Button label="Add vehicle" icon="add" onPress={() => navigation.navigate('VehicleEdit')} />
    </ButtonRow>
  );

  return (
    <Screen title="Vehicles" actionBar={actionBar}>
      <View style={styles.search}>
        <SearchField {...searchProps} />
      </View>
      <PagedList
        // A new search starts at the top of its results.
        key={search}
        query={query}
        renderItem={renderVehicleRow}
        header={<VehicleFilters filter={filter} isSearching={isSearching} onChange={setFilter} />}
        ListHeaderComponentStyle={styles.filters}
        emptyState={
          <EmptyVehicleList
            filter={filter}
            isSearching={isSearching}
            onClearFilter={() => setFilter({})}
          />
        }
        {...refreshProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingTop: SPACING_TOKENS.md,
    paddingBottom: SPACING_TOKENS.sm,
    paddingHorizontal: SPACING_TOKENS.lg,
  },
  filters: { marginTop: -SPACING_TOKENS.lg },
});
