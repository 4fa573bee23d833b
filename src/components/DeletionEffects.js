import { DELETED_MEMBER_NAME } from '@rigwalk/common';
import { StyleSheet, View } from 'react-native';
import { COLOR_TOKENS, SPACING_TOKENS } from '../constants/theme';
import IconRow from './IconRow';

/** What the deletion of an account erases and keeps. */
export default function DeletionEffects({ includesOrganization = false }) {
  const reportText = includesOrganization
    ? "All of the organization's reports and photos are erased, including unsent ones on drivers' phones."
    : `Reports you signed stay with the organization and show “${DELETED_MEMBER_NAME}”.`;

  return (
    <View style={styles.list}>
      <IconRow icon="person-off" text="Your name, e-mail and password are erased." />
      <IconRow icon="phonelink-erase" text="Your drafts on this phone are erased." />
      <IconRow icon="fact-check" text={reportText} />
      <IconRow icon="warning" text="This cannot be undone." color={COLOR_TOKENS.danger} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING_TOKENS.sm },
});
