import { ACKNOWLEDGMENT_STATEMENT, DEFECT_STATUS } from '@rigwalk/common';
import { useController, useWatch } from 'react-hook-form';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Checkbox from '../../components/Checkbox';
import IconRow from '../../components/IconRow';
import OpenDefectNotice from '../../components/OpenDefectNotice';
import PreviousDefectCard from '../../components/PreviousDefectCard';
import SectionTitle from '../../components/SectionTitle';
import { COLOR_TOKENS } from '../../constants/theme';
import { formatAge } from '../../utils/dateFormats';
import { listAnsweredItems } from '../../utils/formItems';
import FormCard from './FormCard';

function RepeatButton({ control, defect, onRepeat }) {
  const isRepeated = useWatch({
    control,
    compute: (values) =>
      listAnsweredItems(values).some((item) => item.duplicate_of_defect_id === defect.id),
  });

  if (isRepeated) {
    return (
      <IconRow icon="warning" text="Added to this report as a defect" color={COLOR_TOKENS.danger} />
    );
  }
  return (
    <Button
      label="Still not fixed"
      accessibilityLabel={`Still not fixed: ${defect.item_label}`}
      variant="outline"
      onPress={() => onRepeat(defect)}
    />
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
        <PreviousDefectCard key={defect.id} defect={defect} status={defect.status}>
          <RepeatButton control={control} defect={defect} onRepeat={onRepeat} />
        </PreviousDefectCard>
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
