import { useState, type ReactElement } from 'react';

import type { LocalDate } from '../../domain/localDate';
import { useToday } from '../../hooks/appContext';
import { formatRelativeDate } from '../../strings/dates';
import { DatePicker } from '../overlays/DatePicker';
import { Sheet } from '../overlays/Sheet';
import { FieldRow } from './FieldRow';

interface Props {
  label: string;
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateField({ label, date, onChange }: Props): ReactElement {
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const selectDate = (selectedDate: LocalDate): void => {
    setIsPicking(false);
    onChange(selectedDate);
  };
  return (
    <>
      <FieldRow
        icon="calendar-blank-outline"
        label={label}
        value={formatRelativeDate(date, today)}
        onPress={() => setIsPicking(true)}
      />
      <Sheet title={label} isVisible={isPicking} onClose={() => setIsPicking(false)}>
        <DatePicker selectedDate={date} onSelect={selectDate} />
      </Sheet>
    </>
  );
}
