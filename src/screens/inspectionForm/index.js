import { SCREEN_ACCESS } from '../../navigation/screenAccess';
import InspectionFormScreen from './InspectionFormScreen';

export default [
  { name: 'InspectionForm', component: InspectionFormScreen, access: SCREEN_ACCESS.MEMBER },
];
