import appConfig from '../../../app.json';
import ActionRow from '../../components/ActionRow';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import { useSession } from '../../context/SessionContext';
import useSignOut from '../../hooks/useSignOut';
import IdentityCard from './IdentityCard';

export default function SettingsScreen({ navigation }) {
  const { member, organization, isAdmin } = useSession();
  const [signOut] = useSignOut();

  return (
    <Screen
      title="Settings"
      actionBar={<Button label="Sign out" icon="logout" onPress={signOut} />}
    >
      <ScreenScrollView>
        <IdentityCard member={member} organization={organization} />
        <Card>
          <ActionRow
            icon="person"
            label="Profile"
            description="The name on your reports"
            onPress={() => navigation.navigate('ProfileEdit')}
          />
          <ActionRow
            icon="lock"
            label="Change password"
            description="Signs out your other phones"
            onPress={() => navigation.navigate('PasswordEdit')}
          />
          {isAdmin && (
            <ActionRow
              icon="business"
              label="Organization"
              description="Name, time zone, USDOT number"
              onPress={() => navigation.navigate('OrganizationEdit')}
            />
          )}
        </Card>
        <Card>
          <ActionRow
            icon="delete-forever"
            label="Delete account"
            description="Erase your personal data"
            isDestructive
            onPress={() => navigation.navigate('AccountDeletion')}
          />
        </Card>
        <AppText variant="detail" isCentered>
          Rigwalk {appConfig.expo.version}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
