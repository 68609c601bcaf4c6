import type { ReactElement, ReactNode } from 'react';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { border } from '../../theme/tokens';
import { CheckMark } from '../controls/CheckMark';
import { Row } from './Row';

interface Props {
  label: string;
  isChecked: boolean;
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
      leading={<CheckMark shape="square" isChecked={isChecked} />}
      style={styles.row}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: 0, borderBottomWidth: border.thin, borderBottomColor: colors.divider },
}));
