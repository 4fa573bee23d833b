import { SCREEN_ACCESS } from '../../navigation/screenAccess';
import AccountDeletionScreen from './AccountDeletionScreen';
import OrganizationEditScreen from './OrganizationEditScreen';
import PasswordEditScreen from './PasswordEditScreen';
import ProfileEditScreen from './ProfileEditScreen';
import SettingsScreen from './SettingsScreen';

export default [
  { name: 'Settings', component: SettingsScreen, access: SCREEN_ACCESS.MEMBER },
  { name: 'ProfileEdit', component: ProfileEditScreen, access: SCREEN_ACCESS.MEMBER },
  { name: 'PasswordEdit', component: PasswordEditScreen, access: SCREEN_ACCESS.MEMBER },
  { name: 'OrganizationEdit', component: OrganizationEditScreen, access: SCREEN_ACCESS.ADMIN },
  { name: 'AccountDeletion', component: AccountDeletionScreen, access: SCREEN_ACCESS.MEMBER },
];
