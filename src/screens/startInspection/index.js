import { SCREEN_ACCESS } from '../../navigation/screenAccess';
import StartInspectionScreen from './StartInspectionScreen';

export default [
  { name: 'StartInspection', component: StartInspectionScreen, access: SCREEN_ACCESS.MEMBER },
];
