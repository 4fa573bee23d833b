// TextInput props that set what the keyboard's Enter key does in a form.

export function createNextKeyProps(form, nextFieldName) {
  return {
    enterKeyHint: 'next',
    // Keeps the keyboard open while focus moves.
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextFieldName),
  };
}

export function createSubmitKeyProps(submission) {
  return { enterKeyHint: 'go', onSubmitEditing: () => submission.submitForm() };
}
