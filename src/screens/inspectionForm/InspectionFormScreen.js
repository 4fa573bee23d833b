import {
  DEFECT_STATUS,
  formatVehicleName,
  INSPECTION_TYPE,
  INSPECTION_TYPE_LABELS,
} from '@rigwalk/common';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import { SPACING_TOKENS } from '../../constants/theme';
import { useSyncServices } from '../../context/SyncContext';
import { useCachedFleet, useVehicleDownload } from '../../hooks/useOfflineCache';
import AdditionalDefects from './AdditionalDefects';
import Checklist from './Checklist';
import FormProgress from './FormProgress';
import PreviousDefects from './PreviousDefects';
import ReadingsCard from './ReadingsCard';
import SignatureSection from './SignatureSection';
import useDefectItems from './useDefectItems';
import { useFieldScrolling } from './useFieldScrolling';
import useInspectionForm from './useInspectionForm';

function useVehicleHistory({ vehicle, type }) {
  useVehicleDownload(vehicle.id);
  const fleet = useCachedFleet();
  // A vehicle that was archived after the draft began is no longer in the cache.
  const { current_mileage, cached_at } =
    fleet.vehicles.find(({ id }) => id === vehicle.id) ?? vehicle;
  const defects = fleet.defects.filter((defect) => defect.vehicle_id === vehicle.id);
  const resolvedDefects = defects.filter((defect) => defect.status === DEFECT_STATUS.RESOLVED);

  return {
    knownMileage: current_mileage,
    cachedAt: cached_at ?? fleet.updated_at,
    defects,
    signOffDefectIds: type === INSPECTION_TYPE.PRE_TRIP ? resolvedDefects.map(({ id }) => id) : [],
  };
}

export default function InspectionFormScreen({ route }) {
  const { inspectionId } = route.params;
  const { recordStorage } = useSyncServices();
  // Read once, so that an autosave does not render the whole form.
  const [draft] = useState(() => recordStorage.getRecord(inspectionId));
  const { knownMileage, cachedAt, defects, signOffDefectIds } = useVehicleHistory(draft);
  const { scrollViewRef, contentRef, createViewRef, scrollToPath } = useFieldScrolling();
  const { form, autosave, submitForm, isSubmitting, discardDraft } = useInspectionForm({
    draft,
    knownMileage,
    signOffDefectIds,
    scrollToPath,
  });
  const { additionalItemIds, addItem, removeItem, repeatDefect } = useDefectItems(form);
  // On Android, deactivation rejects when the system has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const sectionProps = { control: form.control, createViewRef };
  const actionBar = (
    <>
      <FormProgress control={form.control} autosave={autosave} />
      <Button label="Submit" isLoading={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <Screen
      title={`${formatVehicleName(draft.vehicle)} · ${INSPECTION_TYPE_LABELS[draft.type]}`}
      headerAction={{
        icon: 'delete-outline',
        accessibilityLabel: 'Discard draft',
        onPress: discardDraft,
      }}
      actionBar={actionBar}
    >
      <ScreenScrollView ref={scrollViewRef}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {draft.failure_message && (
            <Notice
              severity="error"
              title="Fix this and sign again"
              message={draft.failure_message}
            />
          )}
          <PreviousDefects
            defects={defects}
            cachedAt={cachedAt}
            signOffDefectIds={signOffDefectIds}
            onRepeat={repeatDefect}
            {...sectionProps}
          />
          <ReadingsCard type={draft.type} knownMileage={knownMileage} {...sectionProps} />
          <Checklist
            items={draft.values.checklist_items}
            inspectionId={inspectionId}
            {...sectionProps}
          />
          <AdditionalDefects
            itemIds={additionalItemIds}
            inspectionId={inspectionId}
            onAdd={addItem}
            onRemove={removeItem}
            {...sectionProps}
          />
          <SignatureSection {...sectionProps} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING_TOKENS.md },
});
