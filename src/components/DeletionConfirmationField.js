import { DELETION_CONFIRMATION_TEXT } from '@rigwalk/common';
import FormTextField from './FormTextField';

export default function DeletionConfirmationField({ control }) {
  return (
    <FormTextField
      control={control}
      name="confirmation_text"
      label={`Type ${DELETION_CONFIRMATION_TEXT} to confirm`}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
