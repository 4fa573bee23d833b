import { memo } from 'react';
import { Keyboard } from 'react-native';
import Card from '../../components/Card';
import MemberSummary from './MemberSummary';

function MemberListItem({ member, onSelect }) {
  function selectMember() {
    // The keyboard of the search field would cover the member's sheet.
    Keyboard.dismiss();
    onSelect(member);
  }

  return (
    <Card onPress={selectMember}>
      <MemberSummary member={member} />
    </Card>
  );
}

export default memo(MemberListItem);
