import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import StatusPill from '../../components/StatusPill';
import { MEMBER_ROLE_STYLES } from '../../constants/statusStyles';
import { SPACING_TOKENS } from '../../constants/theme';

export default function IdentityCard({ member, organization }) {
  return (
    <Card style={styles.card}>
      <Avatar name={member.display_name} diameter={80} />
      <View style={styles.text}>
        <AppText variant="heading" isCentered>
          {member.display_name}
        </AppText>
        <AppText variant="detail" isCentered>
          {member.email}
        </AppText>
        <AppText variant="detailStrong" isCentered>
          {organization.name}
        </AppText>
      </View>
      <StatusPill {...MEMBER_ROLE_STYLES[member.role]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING_TOKENS.xl },
  text: { alignSelf: 'stretch', gap: SPACING_TOKENS.xs },
});
