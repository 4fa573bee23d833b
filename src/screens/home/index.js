import { SCREEN_ACCESS } from '../../navigation/screenAccess';
import HomeScreen from './HomeScreen';
import InspectionListScreen from './InspectionListScreen';

export default [
  { name: 'Home', component: HomeScreen, access: SCREEN_ACCESS.MEMBER },
  { name: 'InspectionList', component: InspectionListScreen, access: SCREEN_ACCESS.MEMBER },
];
