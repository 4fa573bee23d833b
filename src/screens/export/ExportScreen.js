import { exportQuerySchema } from '@rigwalk/common';
import { useState } from 'react';
import Card from '../../components/Card';
import DateRangeFields from '../../components/DateRangeFields';
import DriverFilterSheet from '../../components/DriverFilterSheet';
import IconRow from '../../components/IconRow';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionTitle from '../../components/SectionTitle';
import VehicleFilterSheet from '../../components/VehicleFilterSheet';
import useCurrentDate from '../../hooks/useCurrentDate';
import { getDateRangePresets } from '../../utils/dateRanges';
import ExportActions from './ExportActions';
import FilterField from './FilterField';

const PRESET_NAMES = ['lastMonth', 'lastThreeMonths'];

export default function ExportScreen() {
  const presets = getDateRangePresets(useCurrentDate());
  const [selectedRange, setSelectedRange] = useState(null);
  const [vehicle, setVehicle] = useState(null);
  const [driver, setDriver] = useState(null);

  const range = selectedRange ?? presets.lastThreeMonths.range;
  const params = { ...range, vehicle: vehicle?.value, driver: driver?.value };
  const rangeErrorMessage = exportQuerySchema.safeParse(params).error?.issues[0].message;

  return (
    <Screen
      title="Export"
      actionBar={<ExportActions params={params} isRangeValid={!rangeErrorMessage} />}
    >
      <ScreenScrollView>
        <SectionTitle title="Dates" hasRule />
        <DateRangeFields
          range={range}
          presetNames={PRESET_NAMES}
          errorMessage={rangeErrorMessage}
          onChange={setSelectedRange}
        />
        <SectionTitle title="Filters" hasRule />
        <FilterField
          label="Vehicle"
          allLabel="All vehicles"
          Sheet={VehicleFilterSheet}
          selectedOption={vehicle}
          onSelect={setVehicle}
        />
        <FilterField
          label="Driver"
          allLabel="All drivers"
          Sheet={DriverFilterSheet}
          selectedOption={driver}
          onSelect={setDriver}
        />
        <Card>
          <IconRow icon="table-chart" text="CSV: a spreadsheet with one row for each item." />
          <IconRow icon="picture-as-pdf" text="PDF: full reports with photos and signatures." />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
