import { SCREEN_ACCESS } from '../../navigation/screenAccess';
import DriverHomeScreen from './DriverHomeScreen';

export default [{ name: 'Home', component: DriverHomeScreen, access: SCREEN_ACCESS.MEMBER }];
