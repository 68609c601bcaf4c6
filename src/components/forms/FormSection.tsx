import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Text } from '../Text';

interface Props {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function FormSection({ title, hint, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {hint !== undefined && (
          <Text variant="meta" color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
});
