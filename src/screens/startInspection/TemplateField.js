import { useNavigation } from '@react-navigation/native';
import { VEHICLE_TYPE_LABELS } from '@rigwalk/common';
import { useState } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import SelectField from '../../components/SelectField';
import SelectionSheet from '../../components/SelectionSheet';
import { useSession } from '../../context/SessionContext';
import { formatCount } from '../../utils/textFormats';

function createOption({ id, name, vehicle_type, items }) {
  const vehicleTypeLabel = VEHICLE_TYPE_LABELS[vehicle_type] ?? 'Any vehicle type';
  return {
    value: id,
    label: name,
    description: `${vehicleTypeLabel} · ${formatCount(items.length, 'item')}`,
  };
}

function MissingTemplateNotice() {
  const navigation = useNavigation();
  const { isAdmin } = useSession();

  if (!isAdmin) {
    return (
      <Notice
        severity="warning"
        title="No template to use"
        message="Ask your administrator to add or restore a template."
      />
    );
  }
  return (
    <Notice
      severity="warning"
      title="No template to use"
      message="Add or restore a template, then come back here."
    >
      <Button
        label="Open templates"
        variant="outline"
        onPress={() => navigation.navigate('TemplateList')}
      />
    </Notice>
  );
}

export default function TemplateField({ templates, selectedTemplate, onSelect }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (templates.length === 0) {
    return <MissingTemplateNotice />;
  }
  return (
    <>
      <SelectField
        label="Template"
        valueText={selectedTemplate?.name}
        placeholder="Choose a template"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SelectionSheet
          title="Template"
          options={templates.map(createOption)}
          selectedValue={selectedTemplate?.id}
          onSelect={(option) => onSelect(option.value)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
