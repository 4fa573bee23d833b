import { SCREEN_ACCESS } from '../../navigation/screenAccess';
import InspectionListScreen from './InspectionListScreen';
import RoleHomeScreen from './RoleHomeScreen';

export default [
  { name: 'Home', component: RoleHomeScreen, access: SCREEN_ACCESS.MEMBER },
  { name: 'InspectionList', component: InspectionListScreen, access: SCREEN_ACCESS.MEMBER },
];
