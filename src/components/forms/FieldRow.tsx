import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { border, size, spacing } from '../../theme/tokens';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface Props {
  icon: IconName;
  label: string;
  value: string;
  valueColor?: ColorName;
  /** A second line under the value. */
  caption?: string;
  /** Without it the row only displays its value. */
  onPress?: () => void;
  isDisabled?: boolean;
  isLast?: boolean;
}

/** A label and its current value. */
export function FieldRow(props: Props): ReactElement {
  const { icon, label, value, valueColor, caption, onPress, isDisabled, isLast = false } = props;
  const styles = useStyles();
  const style = [styles.row, !isLast && styles.divider];
  const content = (
    <>
      <Icon name={icon} color="textSecondary" />
      <Text style={styles.label}>{label}</Text>
      <View style={styles.valueLines}>
        <Text variant="bodyStrong" color={valueColor} style={styles.value}>
          {value}
        </Text>
        {caption !== undefined && (
          <Text variant="meta" color="textSecondary" style={styles.value}>
            {caption}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      disabled={isDisabled}
      onPress={onPress}
      style={style}
    >
      {content}
      <Icon name="chevron-right" color="textTertiary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.fieldRow,
    paddingVertical: spacing.sm,
  },
  divider: { borderBottomWidth: border.thin, borderBottomColor: colors.divider },
  label: { maxWidth: '45%', marginHorizontal: spacing.smd },
  valueLines: { flex: 1 },
  value: { textAlign: 'right' },
}));
