import { MAX_NAME_LENGTH } from '@rigwalk/common';
import { useController } from 'react-hook-form';
import { useSession } from '../context/SessionContext';
import Button from './Button';
import Checkbox from './Checkbox';
import TextField from './TextField';

/** Edits a form's signature_name and signature_confirmed. statement is what the signer certifies. */
export default function SignatureFields({ control, statement }) {
  const { member } = useSession();
  const name = useController({ control, name: 'signature_name' });
  const confirmation = useController({ control, name: 'signature_confirmed' });

  return (
    <>
      <TextField
        label="Signature name"
        placeholder="Type your full name"
        value={name.field.value}
        errorMessage={name.fieldState.error?.message}
        onChangeText={name.field.onChange}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      {name.field.value === '' && (
        <Button
          label={`Sign as ${member.display_name}`}
          icon="draw"
          variant="outline"
          onPress={() => name.field.onChange(member.display_name)}
        />
      )}
      <Checkbox
        label={statement}
        isChecked={confirmation.field.value}
        errorMessage={confirmation.fieldState.error?.message}
        onChange={confirmation.field.onChange}
      />
    </>
  );
}
