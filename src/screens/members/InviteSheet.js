import { MEMBER_ROLE, MEMBER_ROLE_LABELS } from '@rigwalk/common';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import BottomSheet from '../../components/BottomSheet';
import OptionRow from '../../components/OptionRow';
import SheetScrollView from '../../components/SheetScrollView';
import SubmitButton from '../../components/SubmitButton';
import { useSession } from '../../context/SessionContext';
import useFormSubmission from '../../hooks/useFormSubmission';
import { useCreateInviteCode } from '../../hooks/useInviteCodes';
import AccessCodePanel from './AccessCodePanel';
import { createInviteMessage } from './accessCodeTexts';
import { ROLE_DESCRIPTIONS } from './roleDescriptions';

function InviteForm({ onCreated }) {
  const createInviteCode = useCreateInviteCode();
  const form = useForm({ defaultValues: { role: MEMBER_ROLE.DRIVER } });
  const { field } = useController({ control: form.control, name: 'role' });
  const submission = useFormSubmission(form, ({ role }) => createInviteCode(role).then(onCreated));

  return (
    <>
      {Object.entries(ROLE_DESCRIPTIONS).map(([role, description]) => (
        <OptionRow
          key={role}
          label={MEMBER_ROLE_LABELS[role]}
          description={description}
          isSelected={role === field.value}
          onPress={() => field.onChange(role)}
        />
      ))}
      <SubmitButton
        label="Create invite code"
        submission={submission}
        offlineMessage="Reconnect to create a code."
      />
    </>
  );
}

export default function InviteSheet({ onClose }) {
  const { organization } = useSession();
  const [inviteCode, setInviteCode] = useState(null);

  return (
    <BottomSheet title="Invite someone" onClose={onClose}>
      <SheetScrollView>
        {inviteCode ? (
          <AccessCodePanel
            title={`${MEMBER_ROLE_LABELS[inviteCode.role]} invite code`}
            code={inviteCode.code}
            expiresAt={inviteCode.expires_at}
            instructions="It works once. They open Rigwalk and tap “Join with invite code”."
            shareMessage={createInviteMessage(inviteCode, organization)}
          />
        ) : (
          <InviteForm onCreated={setInviteCode} />
        )}
      </SheetScrollView>
    </BottomSheet>
  );
}
