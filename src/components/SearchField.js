import { MAX_SEARCH_LENGTH } from '@rigwalk/common';
import { StyleSheet } from 'react-native';
import { SPACING_TOKENS } from '../constants/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import TextField from './TextField';

export default function SearchField({ placeholder, value, onChangeText }) {
  return (
    <TextField
      accessibilityLabel={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" style={styles.icon} />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            accessibilityLabel="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: SPACING_TOKENS.md },
});
