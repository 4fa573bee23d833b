import { SCREEN_ACCESS } from '../../navigation/screenAccess';
import AccountRecoveryScreen from './AccountRecoveryScreen';
import CreateOrganizationScreen from './CreateOrganizationScreen';
import DeactivatedAccountDeletionScreen from './DeactivatedAccountDeletionScreen';
import JoinOrganizationScreen from './JoinOrganizationScreen';
import SignInScreen from './SignInScreen';

const access = SCREEN_ACCESS.SIGNED_OUT;

export default [
  { name: 'SignIn', component: SignInScreen, access },
  { name: 'CreateOrganization', component: CreateOrganizationScreen, access },
  { name: 'JoinOrganization', component: JoinOrganizationScreen, access },
  { name: 'AccountRecovery', component: AccountRecoveryScreen, access },
  { name: 'DeactivatedAccountDeletion', component: DeactivatedAccountDeletionScreen, access },
];
