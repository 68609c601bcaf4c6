import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { TextField } from '../../components/forms/TextField';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { card, duration, spacing } from '../../theme/tokens';

/** A key renders only this field. The results follow after a pause, in a render that the next key can interrupt. */
export function SearchField({ onChange }: { onChange: (query: string) => void }): ReactElement {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => onChange(query)), duration.fast);
    return () => clearTimeout(timer);
  }, [query, onChange]);
  return (
    <View style={styles.container}>
      <TextField
        autoFocus
        label="Search history"
        placeholder="e.g. carbon or water change"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
        style={styles.field}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { marginHorizontal: card.inset, marginBottom: spacing.xs },
  field: { backgroundColor: colors.card },
}));
