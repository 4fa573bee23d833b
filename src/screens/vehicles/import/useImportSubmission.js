import { MAX_IMPORT_BYTES } from '@rigwalk/common';
import { useState } from 'react';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { getErrorMessage } from '../../../utils/errorMessages';

const MESSAGES_BY_CODE = {
  payload_too_large: `This file is larger than ${MAX_IMPORT_BYTES / 2 ** 20} MB. Split it into smaller CSV files.`,
};

/** Returns SubmitButton's submission for one step of the import. */
export default function useImportSubmission(action) {
  const [errorMessage, setErrorMessage] = useState(null);
  const [submitForm, isSubmitting] = useAsyncAction(
    () => {
      setErrorMessage(null);
      return action();
    },
    (error) => setErrorMessage(getErrorMessage(error, MESSAGES_BY_CODE)),
  );

  return { submitForm, isSubmitting, errorMessage };
}
