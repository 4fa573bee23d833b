import { MAX_NAME_LENGTH, VEHICLE_TYPE_LABELS } from '@rigwalk/common';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Checkbox from '../../components/Checkbox';
import FormTextField from '../../components/FormTextField';
import PickerField from '../../components/PickerField';
import { SPACING_TOKENS } from '../../constants/theme';
import { useDefaultTemplates } from '../../hooks/useTemplates';
import createOptions from '../../utils/createOptions';
import describeDefault from './describeDefault';

const VEHICLE_TYPE_OPTIONS = createOptions(VEHICLE_TYPE_LABELS);

export default function TemplateFields({ control, templateId, onNameFocus }) {
  const { field: vehicleType } = useController({ control, name: 'vehicle_type' });
  const { field: isDefault } = useController({ control, name: 'is_default' });
  const { data: defaultTemplates } = useDefaultTemplates();
  const template = { id: templateId, vehicle_type: vehicleType.value, is_default: isDefault.value };

  return (
    <Card style={styles.card}>
      <FormTextField
        control={control}
        name="name"
        label="Template name"
        placeholder="Box truck daily check"
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        onFocus={onNameFocus}
      />
      <PickerField
        label="Vehicle type"
        placeholder="Any vehicle type"
        options={VEHICLE_TYPE_OPTIONS}
        value={vehicleType.value ?? ''}
        onChange={(value) => vehicleType.onChange(value || null)}
      />
      <View>
        <Checkbox
          label="Default template"
          isChecked={isDefault.value}
          onChange={isDefault.onChange}
        />
        {defaultTemplates && (
          <AppText variant="detail" aria-live="polite">
            {describeDefault(template, defaultTemplates)}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING_TOKENS.md },
});
