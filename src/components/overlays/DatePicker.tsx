import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { LocalDate } from '../../domain/localDate';
import { useToday } from '../../hooks/appContext';
import { size, spacing } from '../../theme/tokens';
import { MonthGrid } from '../controls/MonthGrid';

/** Room for the header and six weeks, so that the month buttons stay still between months. */
const MIN_PICKER_HEIGHT = 8 * size.touchTarget + spacing.sm;

interface Props {
  selectedDate: LocalDate | null;
  minimumDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** The content of a sheet that asks for a date. */
export function DatePicker(props: Props): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(props.selectedDate ?? props.minimumDate ?? today);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <MonthGrid {...props} month={month} onMonthChange={setMonth} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: MIN_PICKER_HEIGHT, paddingHorizontal: spacing.xsm },
});
