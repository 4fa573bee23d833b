import { ACKNOWLEDGMENT_STATEMENT, DEFECT_STATUS, RESOLUTION_TYPE_LABELS } from '@rigwalk/common';
import { useController, useWatch } from 'react-hook-form';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CardHeader from '../../components/CardHeader';
import Checkbox from '../../components/Checkbox';
import IconRow from '../../components/IconRow';
import OpenDefectNotice from '../../components/OpenDefectNotice';
import SectionTitle from '../../components/SectionTitle';
import { DEFECT_STATUS_STYLES } from '../../constants/statusStyles';
import { COLOR_TOKENS } from '../../constants/theme';
import { formatAge, formatDateTime } from '../../utils/dateFormats';
import { listAnsweredItems } from '../../utils/formItems';
import FormCard from './FormCard';

function PreviousDefectCard({ control, defect, onRepeat }) {
  const isRepeated = useWatch({
    control,
    compute: (values) =>
      listAnsweredItems(values).some((item) => item.duplicate_of_defect_id === defect.id),
  });
  const statusStyle = DEFECT_STATUS_STYLES[defect.status];

  return (
    <Card stripeColor={statusStyle.color}>
      <CardHeader title={defect.item_label} titleVariant="label" statusStyle={statusStyle} />
      <AppText>{defect.note}</AppText>
      <IconRow icon="schedule" text={`Reported · ${formatDateTime(defect.reported_at)}`} />
      {defect.status === DEFECT_STATUS.RESOLVED && (
        <>
          <IconRow
            icon="build"
            text={`${RESOLUTION_TYPE_LABELS[defect.resolution_type]} · ${formatDateTime(defect.resolved_at)}`}
            color={COLOR_TOKENS.success}
          />
          <IconRow icon="notes" text={defect.resolution_note} />
        </>
      )}
      {isRepeated ? (
        <IconRow
          icon="warning"
          text="Added to this report as a defect"
          color={COLOR_TOKENS.danger}
        />
      ) : (
        <Button
          label="Still not fixed"
          accessibilityLabel={`Still not fixed: ${defect.item_label}`}
          variant="outline"
          onPress={() => onRepeat(defect)}
        />
      )}
    </Card>
  );
}

// The field stores the ids that were on screen, so a defect that arrives later clears the box.
function SignOffCard({ ref, control, defectIds }) {
  const { field, fieldState } = useController({ control, name: 'acknowledged_defect_ids' });

  return (
    <FormCard ref={ref} isInvalid={fieldState.invalid}>
      <Checkbox
        label={ACKNOWLEDGMENT_STATEMENT}
        isChecked={defectIds.every((id) => field.value.includes(id))}
        errorMessage={fieldState.error?.message}
        onChange={(isChecked) => field.onChange(isChecked ? defectIds : [])}
      />
    </FormCard>
  );
}

/** cachedAt is when defects were downloaded, or null before the first download. */
export default function PreviousDefects({
  control,
  defects,
  cachedAt,
  signOffDefectIds,
  createViewRef,
  onRepeat,
}) {
  const ageText = cachedAt ? `Updated ${formatAge(cachedAt)}` : 'Not downloaded yet';

  if (defects.length === 0) {
    return <IconRow icon="history" text={`No known defects · ${ageText}`} />;
  }
  return (
    <>
      <SectionTitle title="Previous defects" hasRule />
      <AppText variant="detail">{ageText}</AppText>
      {defects.some((defect) => defect.status === DEFECT_STATUS.OPEN) && <OpenDefectNotice />}
      {defects.map((defect) => (
        <PreviousDefectCard key={defect.id} control={control} defect={defect} onRepeat={onRepeat} />
      ))}
      {signOffDefectIds.length > 0 && (
        <SignOffCard
          ref={createViewRef('acknowledged_defect_ids')}
          control={control}
          defectIds={signOffDefectIds}
        />
      )}
    </>
  );
}
