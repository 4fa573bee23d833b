import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CardHeader from '../../components/CardHeader';
import Icon from '../../components/Icon';
import IconCircle from '../../components/IconCircle';
import Touchable from '../../components/Touchable';
import { COLOR_TOKENS, SIZE_TOKENS, SPACING_TOKENS } from '../../constants/theme';
import useMemberList from '../../hooks/useMemberList';

const COMPLETE_ICON_PROPS = {
  icon: 'check',
  color: COLOR_TOKENS.success,
  backgroundColor: COLOR_TOKENS.successSurface,
};

function SetupStep({ icon, label, hint, isComplete, onPress }) {
  const iconProps = isComplete ? COMPLETE_ICON_PROPS : { icon };

  return (
    <Touchable onPress={onPress} style={styles.step}>
      <IconCircle diameter={44} {...iconProps} />
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="detail">{isComplete ? 'Done' : hint}</AppText>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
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
        hint="A truck, van or trailer"
        isComplete={Object.values(counts.service_status_counts).some((count) => count > 0)}
        onPress={() => navigation.navigate('VehicleEdit')}
      />
      <SetupStep
        icon="person-add"
        label="Invite a driver"
        hint="Or inspect it yourself"
        isComplete={members.length > 1}
        onPress={() => navigation.navigate('MemberList')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_TOKENS.md,
    minHeight: SIZE_TOKENS.touchTarget,
  },
  text: { flex: 1 },
});
