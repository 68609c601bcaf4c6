import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getNameKey } from '../../domain/text';
import { spacing } from '../../theme/tokens';
import { Chip, ChipGroup } from '../controls/Chip';
import { Text } from '../Text';
import { TextField } from './TextField';

interface Props {
  label: string;
  /** The line above the field. It defaults to `label`. */
  caption?: string;
  placeholder: string;
  suggestions: readonly string[];
  maxCodePoints: number;
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

/** A large text field with chips that fill it. */
export function SuggestedNameField(props: Props): ReactElement {
  const { caption, suggestions, onChange, ...fieldProps } = props;
  const valueKey = getNameKey(props.value);
  return (
    <View style={styles.container}>
      <View>
        <Text variant="meta" color="textSecondary">
          {caption ?? props.label}
        </Text>
        <TextField {...fieldProps} isTitle autoCapitalize="words" onChangeText={onChange} />
      </View>
      <ChipGroup>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            fill="field"
            label={suggestion}
            isSelected={getNameKey(suggestion) === valueKey}
            onPress={() => {
              Keyboard.dismiss();
              onChange(suggestion);
            }}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
