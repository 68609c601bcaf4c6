import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextField } from '../../components/forms/TextField';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { card, spacing } from '../../theme/tokens';

interface Props {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: Props): ReactElement {
  const styles = useStyles();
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
        onChangeText={onChange}
        style={styles.field}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { marginHorizontal: card.inset, marginBottom: spacing.xs },
  field: { backgroundColor: colors.card },
}));
