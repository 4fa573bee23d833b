import { SCREEN_ACCESS } from '../../navigation/screenAccess';
import ExportScreen from './ExportScreen';

export default [{ name: 'Export', component: ExportScreen, access: SCREEN_ACCESS.ADMIN }];
