import { SCREEN_ACCESS } from '../../navigation/screenAccess';
import MemberListScreen from './MemberListScreen';

export default [{ name: 'MemberList', component: MemberListScreen, access: SCREEN_ACCESS.ADMIN }];
