import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import CardHeader from '../../components/CardHeader';
import IconRow from '../../components/IconRow';
import { MEMBER_ROLE_STYLES } from '../../constants/statusStyles';
import { COLOR_TOKENS, SPACING_TOKENS } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';

export default function MemberSummary({ member }) {
  const isSignedInMember = useSession().member.id === member.id;
  const roleStyle = MEMBER_ROLE_STYLES[member.role];

  return (
    <View style={styles.row}>
      <Avatar
        name={member.display_name}
        diameter={52}
        backgroundColor={member.active ? roleStyle.color : COLOR_TOKENS.textPlaceholder}
      />
      <View style={styles.text}>
        <CardHeader
          title={isSignedInMember ? `${member.display_name} (you)` : member.display_name}
          statusStyle={roleStyle}
        />
        <AppText variant="detail">{member.email}</AppText>
        {!member.active && <IconRow icon="block" text="Deactivated" color={COLOR_TOKENS.warning} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING_TOKENS.md },
  text: { flex: 1, gap: 2 },
});
