import { MAX_PASSWORD_LENGTH } from '@rigwalk/common';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING_TOKENS } from '../constants/theme';
import Button from './Button';
import FormTextField from './FormTextField';

export default function PasswordField({ label = 'Password', ...fieldProps }) {
  const [isVisible, setIsVisible] = useState(false);
  const toggleLabel = isVisible ? 'Hide' : 'Show';

  return (
    <FormTextField
      name="password"
      label={label}
      secureTextEntry={!isVisible}
      maxLength={MAX_PASSWORD_LENGTH}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      trailing={
        <Button
          label={toggleLabel}
          accessibilityLabel={`${toggleLabel} ${label.toLowerCase()}`}
          variant="text"
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { paddingHorizontal: SPACING_TOKENS.md },
});
