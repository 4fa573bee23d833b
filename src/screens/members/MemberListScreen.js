import { useState } from 'react';
import { Keyboard } from 'react-native';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import InviteCodeList from './InviteCodeList';
import InviteSheet from './InviteSheet';
import MemberList from './MemberList';
import TabBar from './TabBar';

const TABS = [
  { label: 'Members', content: <MemberList /> },
  { label: 'Invite codes', content: <InviteCodeList /> },
];

export default function MemberListScreen() {
  const [selectedTab, setSelectedTab] = useState(TABS[0]);
  const [isInviteSheetOpen, setIsInviteSheetOpen] = useState(false);

  function openInviteSheet() {
    Keyboard.dismiss();
    setIsInviteSheetOpen(true);
  }

  return (
    <Screen
      title="Drivers"
      actionBar={<Button label="Invite" icon="person-add" onPress={openInviteSheet} />}
    >
      <TabBar tabs={TABS} selectedTab={selectedTab} onSelect={setSelectedTab} />
      {selectedTab.content}
      {isInviteSheetOpen && <InviteSheet onClose={() => setIsInviteSheetOpen(false)} />}
    </Screen>
  );
}
