import { SCREEN_ACCESS } from '../../navigation/screenAccess';
import InspectionDetailScreen from './InspectionDetailScreen';

export default [
  { name: 'InspectionDetail', component: InspectionDetailScreen, access: SCREEN_ACCESS.MEMBER },
];
