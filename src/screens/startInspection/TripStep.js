import { useNavigation } from '@react-navigation/native';
import {
  formatVehicleName,
  INSPECTION_TYPE,
  INSPECTION_TYPE_LABELS,
  SERVICE_STATUS,
} from '@rigwalk/common';
import { useState } from 'react';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import CardHeader from '../../components/CardHeader';
import IconRow from '../../components/IconRow';
import Notice from '../../components/Notice';
import OpenDefectNotice from '../../components/OpenDefectNotice';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import { SERVICE_STATUS_STYLES } from '../../constants/statusStyles';
import { COLOR_TOKENS } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { useSyncServices } from '../../context/SyncContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import { useVehicleDraft } from '../../hooks/useLocalRecords';
import { useVehicleDownload } from '../../hooks/useOfflineCache';
import { formatAge } from '../../utils/dateFormats';
import { formatVehicleDescription } from '../../utils/textFormats';
import { showStorageFailureToast } from '../../utils/toasts';
import TemplateField from './TemplateField';
import { findDefaultTemplate, getServiceStatus } from './vehicleSelection';

export default function TripStep({ fleet, vehicle }) {
  const navigation = useNavigation();
  const { member } = useSession();
  const { draftEditor } = useSyncServices();
  const existingDraft = useVehicleDraft(vehicle.id);
  const [templateId, setTemplateId] = useState(null);
  useVehicleDownload(vehicle.id);

  const template =
    fleet.templates.find(({ id }) => id === templateId) ??
    findDefaultTemplate(fleet.templates, vehicle);
  const serviceStatus = getServiceStatus(vehicle, fleet.defects);

  // The form replaces both steps.
  function openForm(inspectionId) {
    const routes = navigation.getState().routes.filter(({ name }) => name !== 'StartInspection');
    navigation.reset({ routes: [...routes, { name: 'InspectionForm', params: { inspectionId } }] });
  }

  const [startInspection] = useAsyncAction(
    async (type) => openForm(await draftEditor.startDraft({ member, vehicle, template, type })),
    showStorageFailureToast,
  );

  const startButtons = (
    <ButtonRow>
      <Button
        label="Start pre-trip"
        disabled={!template}
        onPress={() => startInspection(INSPECTION_TYPE.PRE_TRIP)}
      />
      <Button
        label="Start post-trip"
        disabled={!template}
        onPress={() => startInspection(INSPECTION_TYPE.POST_TRIP)}
      />
    </ButtonRow>
  );

  return (
    <Screen title="Start inspection" actionBar={startButtons}>
      <ScreenScrollView>
        <Card stripeColor={COLOR_TOKENS.brand}>
          <CardHeader
            title={formatVehicleName(vehicle)}
            titleVariant="heading"
            statusStyle={SERVICE_STATUS_STYLES[serviceStatus]}
          />
          <IconRow icon="local-shipping" text={formatVehicleDescription(vehicle)} />
          {vehicle.plate && <IconRow icon="pin" text={`Plate ${vehicle.plate}`} />}
        </Card>
        {serviceStatus === SERVICE_STATUS.CERTIFICATION_REQUIRED && <OpenDefectNotice />}
        {serviceStatus === SERVICE_STATUS.ACKNOWLEDGMENT_REQUIRED && (
          <Notice
            severity="warning"
            message="A defect on this vehicle was resolved. Review it and sign off in your pre-trip."
          />
        )}
        {existingDraft && (
          <Notice
            title="You have a draft for this vehicle"
            message={`${INSPECTION_TYPE_LABELS[existingDraft.type]}, started ${formatAge(existingDraft.started_at)}.`}
          >
            <Button
              label="Continue draft"
              variant="outline"
              onPress={() => openForm(existingDraft.id)}
            />
          </Notice>
        )}
        <TemplateField
          templates={fleet.templates}
          selectedTemplate={template}
          onSelect={setTemplateId}
        />
      </ScreenScrollView>
    </Screen>
  );
}
