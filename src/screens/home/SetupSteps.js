import { useNavigation } from '@react-navigation/native';
import ActionRow from '../../components/ActionRow';
import Card from '../../components/Card';
import CardHeader from '../../components/CardHeader';
import { COLOR_TOKENS } from '../../constants/theme';
import useMemberList from '../../hooks/useMemberList';

const COMPLETE_STEP_PROPS = {
  icon: 'check',
  iconColors: { color: COLOR_TOKENS.success, backgroundColor: COLOR_TOKENS.successSurface },
  description: 'Done',
};

function SetupStep({ isComplete, ...rowProps }) {
  return <ActionRow {...rowProps} {...(isComplete && COMPLETE_STEP_PROPS)} />;
}

/** What a new organization does before its first report. counts is the body of GET /dashboard. */
export default function SetupSteps({ counts }) {
  const navigation = useNavigation();
  const members = useMemberList({ limit: 2 }).data ?? [];

  return (
    <Card stripeColor={COLOR_TOKENS.brand}>
      <CardHeader title="Set up your fleet" />
      <SetupStep
        icon="local-shipping"
        label="Add a vehicle"
        description="A truck, van or trailer"
        isComplete={Object.values(counts.service_status_counts).some((count) => count > 0)}
        onPress={() => navigation.navigate('VehicleEdit')}
      />
      <SetupStep
        icon="person-add"
        label="Invite a driver"
        description="Or inspect it yourself"
        isComplete={members.length > 1}
        onPress={() => navigation.navigate('MemberList')}
      />
    </Card>
  );
}
