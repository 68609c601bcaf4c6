import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';

import { useTheme } from '../../theme/ThemeProvider';
import { card, interaction, size, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Sheet, type SheetProps } from './Sheet';

export interface Option {
  key: string | null;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionRowProps extends Omit<Option, 'key'> {
  /** Undefined for a row that is an action and not one of a set of choices. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function OptionRow(props: OptionRowProps): ReactElement {
  const { label, description, leading, isSelected, isDisabled, onPress } = props;
  const { colors } = useTheme();
  return (
    <List.Item
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={description ? `${label}, ${description}` : label}
      disabled={isDisabled}
      onPress={onPress}
      rippleColor={colors.pressed}
      left={() => leading}
      title={() => <Text variant={isSelected ? 'bodyStrong' : 'body'}>{label}</Text>}
      description={
        description &&
        (() => (
          <Text variant="meta" color="textSecondary">
            {description}
          </Text>
        ))
      }
      right={() => isSelected && <Icon name="check" color="link" />}
      style={[styles.item, isDisabled && styles.disabled]}
      containerStyle={styles.row}
      contentStyle={styles.content}
    />
  );
}

interface OptionSheetProps extends SheetProps {
  options: readonly Option[];
  selectedKey: string | null;
  onSelect: (key: string | null) => void;
  footer?: ReactNode;
}

export function OptionSheet(props: OptionSheetProps): ReactElement {
  const { options, selectedKey, onSelect, footer, ...sheetProps } = props;
  return (
    <Sheet {...sheetProps}>
      <FlatList
        data={options}
        initialNumToRender={14}
        keyExtractor={(option) => option.key ?? ''}
        renderItem={({ item: { key, ...option } }) => (
          <OptionRow {...option} isSelected={key === selectedKey} onPress={() => onSelect(key)} />
        )}
      />
      {footer && <View style={styles.footer}>{footer}</View>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: size.fieldRow,
    justifyContent: 'center',
    paddingVertical: spacing.xsm,
    paddingLeft: spacing.md + spacing.xxs,
    paddingRight: spacing.md + spacing.xxs,
  },
  disabled: { opacity: interaction.disabledOpacity },
  row: { alignItems: 'center', gap: card.rowGap, marginVertical: 0 },
  content: { paddingLeft: 0 },
  footer: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
