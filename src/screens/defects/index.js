import { SCREEN_ACCESS } from '../../navigation/screenAccess';
import DefectListScreen from './DefectListScreen';
import DefectResolutionScreen from './DefectResolutionScreen';
import ResolutionAmendmentScreen from './ResolutionAmendmentScreen';

export default [
  { name: 'DefectList', component: DefectListScreen, access: SCREEN_ACCESS.ADMIN },
  { name: 'DefectResolution', component: DefectResolutionScreen, access: SCREEN_ACCESS.ADMIN },
  {
    name: 'ResolutionAmendment',
    component: ResolutionAmendmentScreen,
    access: SCREEN_ACCESS.ADMIN,
  },
];
