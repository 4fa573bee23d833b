import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import BottomSheet from '../../components/BottomSheet';
import SheetScrollView from '../../components/SheetScrollView';
import { COLOR_TOKENS, SPACING_TOKENS } from '../../constants/theme';
import AccessCodePanel from './AccessCodePanel';
import { createResetMessage } from './accessCodeTexts';
import MemberActions from './MemberActions';
import MemberSummary from './MemberSummary';

export default function MemberSheet({ member, onClose }) {
  const [resetCode, setResetCode] = useState(null);

  return (
    <BottomSheet title="Manage member" onClose={onClose}>
      <SheetScrollView>
        <View style={styles.summary}>
          <MemberSummary member={member} />
        </View>
        {resetCode ? (
          <AccessCodePanel
            title="Password reset code"
            code={resetCode.reset_code}
            expiresAt={resetCode.expires_at}
            instructions="It works once and is shown only now. They enter it under “Forgot password?” on the sign-in screen."
            shareMessage={createResetMessage(resetCode, member)}
          />
        ) : (
          <MemberActions member={member} onChanged={onClose} onResetCodeCreated={setResetCode} />
        )}
      </SheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: {
    paddingBottom: SPACING_TOKENS.lg,
    borderBottomWidth: 1,
    borderBottomColor: COLOR_TOKENS.divider,
  },
});
