import { MAX_NAME_LENGTH } from '@rigwalk/common';
import { useController } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import FilterChip from '../../../components/FilterChip';
import TextField from '../../../components/TextField';
import { SPACING_TOKENS } from '../../../constants/theme';
import suggestMakes from './suggestMakes';

/** The suggestions are in one scrolling row, which fits between the field and the keyboard. */
export default function MakeField({ control, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isDirty },
  } = useController({ control, name: 'make' });
  const suggestions = isDirty ? suggestMakes(value) : [];

  return (
    <View>
      <TextField
        ref={ref}
        label="Make"
        placeholder="Type to see suggestions"
        value={value}
        errorMessage={error?.message}
        onChangeText={onChange}
        onBlur={onBlur}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        {...textFieldProps}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          aria-live="polite"
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((make) => (
            <FilterChip
              key={make}
              label={make}
              accessibilityLabel={`Use ${make}`}
              onPress={() => onChange(make)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: SPACING_TOKENS.sm, paddingTop: SPACING_TOKENS.xs },
});
