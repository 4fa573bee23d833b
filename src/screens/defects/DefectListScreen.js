import { DEFECT_STATUS } from '@rigwalk/common';
import { useState } from 'react';
import DefectListItem from '../../components/DefectListItem';
import EmptyState from '../../components/EmptyState';
import FilterChip from '../../components/FilterChip';
import FilterChipRow from '../../components/FilterChipRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SelectionSheet from '../../components/SelectionSheet';
import VehicleFilterSheet from '../../components/VehicleFilterSheet';
import { DEFECT_STATUS_STYLES } from '../../constants/statusStyles';
import useDefectList from '../../hooks/useDefectList';

const STATUS_TEXTS = {
  [DEFECT_STATUS.OPEN]: {
    description: 'Waiting for you to resolve',
    emptyTitle: 'No open defects',
    emptyHint: 'A defect appears here when a driver reports it.',
  },
  [DEFECT_STATUS.RESOLVED]: {
    description: 'Waiting for the next driver to sign off',
    emptyTitle: 'No defects waiting for sign-off',
    emptyHint: 'A resolved defect stays here until the next driver signs it off.',
  },
  [DEFECT_STATUS.ACKNOWLEDGED]: {
    description: 'Closed, with all three signatures',
    emptyTitle: 'No signed-off defects',
    emptyHint: 'A defect moves here when a driver signs off its resolution.',
  },
};

const STATUS_OPTIONS = Object.values(DEFECT_STATUS).map((status) => ({
  value: status,
  label: DEFECT_STATUS_STYLES[status].label,
  description: STATUS_TEXTS[status].description,
}));

function renderDefect({ item }) {
  return <DefectListItem defect={item} />;
}

function EmptyDefectList({ status, vehicleOption, onClearVehicle }) {
  const { emptyTitle, emptyHint } = STATUS_TEXTS[status];

  if (!vehicleOption) {
    return <EmptyState icon="task-alt" title={emptyTitle} hint={emptyHint} />;
  }
  return (
    <EmptyState
      icon="search-off"
      title={`${emptyTitle} on ${vehicleOption.label}`}
      hint="Try another status or vehicle."
      actionLabel="Show all vehicles"
      onAction={onClearVehicle}
    />
  );
}

export default function DefectListScreen({ route }) {
  const [status, setStatus] = useState(route.params?.status ?? DEFECT_STATUS.OPEN);
  const [vehicleOption, setVehicleOption] = useState(route.params?.vehicle ?? null);
  const [openSheetName, setOpenSheetName] = useState(null);
  const query = useDefectList({ status, vehicle: vehicleOption?.value });
  const statusLabel = DEFECT_STATUS_STYLES[status].label;
  const closeSheet = () => setOpenSheetName(null);

  const filterChips = (
    <FilterChipRow>
      <FilterChip
        label={statusLabel}
        accessibilityLabel={`Status: ${statusLabel}`}
        isActive
        opensSheet
        onPress={() => setOpenSheetName('status')}
      />
      <FilterChip
        label={vehicleOption?.label ?? 'Vehicle'}
        accessibilityLabel={`Vehicle: ${vehicleOption?.label ?? 'All vehicles'}`}
        isActive={vehicleOption !== null}
        opensSheet
        onPress={() => setOpenSheetName('vehicle')}
      />
    </FilterChipRow>
  );

  return (
    <Screen title="Defects">
      <PagedList
        query={query}
        header={filterChips}
        renderItem={renderDefect}
        emptyState={
          <EmptyDefectList
            status={status}
            vehicleOption={vehicleOption}
            onClearVehicle={() => setVehicleOption(null)}
          />
        }
      />
      {openSheetName === 'status' && (
        <SelectionSheet
          title="Status"
          options={STATUS_OPTIONS}
          selectedValue={status}
          onSelect={(option) => setStatus(option.value)}
          onClose={closeSheet}
        />
      )}
      {openSheetName === 'vehicle' && (
        <VehicleFilterSheet
          selectedOption={vehicleOption}
          onSelect={setVehicleOption}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
