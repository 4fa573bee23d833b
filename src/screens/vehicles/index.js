import { SCREEN_ACCESS } from '../../navigation/screenAccess';
import VehicleDetailScreen from './detail/VehicleDetailScreen';
import VehicleEditScreen from './edit/VehicleEditScreen';
import VehicleImportScreen from './import/VehicleImportScreen';
import VehicleListScreen from './list/VehicleListScreen';
import MileageCorrectionScreen from './mileage/MileageCorrectionScreen';
import MileageHistoryScreen from './mileage/MileageHistoryScreen';

export default [
  { name: 'VehicleList', component: VehicleListScreen, access: SCREEN_ACCESS.ADMIN },
  { name: 'VehicleDetail', component: VehicleDetailScreen, access: SCREEN_ACCESS.ADMIN },
  { name: 'VehicleEdit', component: VehicleEditScreen, access: SCREEN_ACCESS.ADMIN },
  { name: 'VehicleImport', component: VehicleImportScreen, access: SCREEN_ACCESS.ADMIN },
  { name: 'MileageCorrection', component: MileageCorrectionScreen, access: SCREEN_ACCESS.ADMIN },
  { name: 'MileageHistory', component: MileageHistoryScreen, access: SCREEN_ACCESS.ADMIN },
];
