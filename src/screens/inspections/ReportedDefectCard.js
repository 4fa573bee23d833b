import { useNavigation } from '@react-navigation/native';
import { DEFECT_STATUS } from '@rigwalk/common';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CardHeader from '../../components/CardHeader';
import DefectSectionRow from '../../components/DefectSectionRow';
import ResolveDefectButton from '../../components/ResolveDefectButton';
import { DEFECT_STATUS_STYLES } from '../../constants/statusStyles';
import { useSession } from '../../context/SessionContext';
import DefectHistory from './DefectHistory';
import ItemResultPhoto from './ItemResultPhoto';

function AdminAction({ inspection, itemResult }) {
  const navigation = useNavigation();
  const { member } = useSession();
  const { unit_number, vehicle_type } = inspection;
  const defect = { ...itemResult, unit_number, vehicle_type };

  if (defect.defect_status === DEFECT_STATUS.OPEN) {
    return <ResolveDefectButton defect={defect} />;
  }
  if (defect.resolved_by !== member.id) {
    return null;
  }
  return (
    <Button
      label="Amend note"
      accessibilityLabel={`Amend note for ${defect.item_label}`}
      icon="edit"
      variant="outline"
      onPress={() => navigation.navigate('ResolutionAmendment', { defect })}
    />
  );
}

export default function ReportedDefectCard({ inspection, itemResult, isOnServer, style }) {
  const { isAdmin } = useSession();

  return (
    <Card style={style}>
      <CardHeader
        title={itemResult.item_label}
        titleVariant="label"
        statusStyle={DEFECT_STATUS_STYLES[itemResult.defect_status]}
      />
      <AppText>{itemResult.note}</AppText>
      <DefectSectionRow defect={itemResult} />
      <ItemResultPhoto itemResult={itemResult} />
      <DefectHistory inspection={inspection} itemResult={itemResult} />
      {isAdmin && isOnServer && <AdminAction inspection={inspection} itemResult={itemResult} />}
    </Card>
  );
}
