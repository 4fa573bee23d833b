import { useState } from 'react';
import { useController } from 'react-hook-form';
import Field from '../../components/Field';
import OptionRow from '../../components/OptionRow';
import SuccessorSheet from './SuccessorSheet';

/** Edits organization_choice: `{ delete_organization }` or `{ successor_member_id, successorName }`. */
export default function OrganizationChoiceField({ control }) {
  const { field, fieldState } = useController({ control, name: 'organization_choice' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { delete_organization = false, successor_member_id, successorName } = field.value ?? {};

  return (
    <Field
      label="You are the only administrator. What happens to the organization?"
      errorMessage={fieldState.error?.message}
    >
      <OptionRow
        label="Hand it over"
        description={`${successorName ?? 'A member you choose'} becomes the administrator. All records stay.`}
        isSelected={Boolean(successor_member_id)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionRow
        label="Delete the whole organization"
        description="Every account ends now. All vehicles, templates, reports and photos are erased within 30 days."
        isSelected={delete_organization}
        onPress={() => field.onChange({ delete_organization: true })}
      />
      {isSheetOpen && (
        <SuccessorSheet
          selectedValue={successor_member_id}
          onSelect={({ value, label }) =>
            field.onChange({ successor_member_id: value, successorName: label })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
