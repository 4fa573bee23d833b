import { useSession } from '../../context/SessionContext';
import AdminHomeScreen from './AdminHomeScreen';
import DriverHomeScreen from './DriverHomeScreen';

export default function RoleHomeScreen({ navigation }) {
  const { isAdmin } = useSession();
  return isAdmin ? <AdminHomeScreen /> : <DriverHomeScreen navigation={navigation} />;
}
