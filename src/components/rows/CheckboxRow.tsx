import type { ReactElement, ReactNode } from 'react';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { border } from '../../theme/tokens';
import { CheckMark } from '../controls/CheckMark';
import { Icon } from '../Icon';
import { Row } from './Row';

interface Props {
  label: string;
  isChecked: boolean;
  /** The row stays readable and shows a plain check mark. */
  isDisabled?: boolean;
  onToggle: () => void;
  trailing?: ReactNode;
  children: ReactNode;
}

/** One item of a checklist in a form. */
export function CheckboxRow({
  label,
  isChecked,
  isDisabled,
  onToggle,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row
      {...props}
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      disabled={isDisabled}
      onPress={onToggle}
      leading={
        isDisabled ? (
          <Icon name="check" size="lg" color="textTertiary" />
        ) : (
          <CheckMark shape="square" isChecked={isChecked} />
        )
      }
      style={[styles.row, isDisabled && styles.opaque]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  opaque: { opacity: 1 },
  row: { paddingHorizontal: 0, borderBottomWidth: border.thin, borderBottomColor: colors.divider },
}));
