import { startTransition, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { TextField } from '../../components/forms/TextField';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { card, spacing } from '../../theme/tokens';

/** A key renders only this field. The results follow in a render that the next key can interrupt. */
export function SearchField({ onChange }: { onChange: (query: string) => void }): ReactElement {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const changeQuery = (text: string): void => {
    setQuery(text);
    startTransition(() => onChange(text));
  };
  return (
    <View style={styles.container}>
      <TextField
        autoFocus
        label="Search history"
        placeholder="Search notes, tasks, areas and tanks"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={changeQuery}
        style={styles.field}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { marginHorizontal: card.inset, marginBottom: spacing.xs },
  field: { backgroundColor: colors.card },
}));
