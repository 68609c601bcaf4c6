import { memo, type ReactElement } from 'react';

import type { LocalDate } from '../../domain/localDate';
import { useToday } from '../../hooks/appContext';
import { formatDayName, formatShortDate } from '../../strings/dates';
import { CardStrip } from './Card';

/** The strip of a card that lists one day's work. */
export const DayStrip = memo(function DayStrip({ date }: { date: LocalDate }): ReactElement {
  const today = useToday();
  const otherDayTone = date < today ? 'neutral' : 'upcoming';
  return (
    <CardStrip
      title={formatDayName(date, today)}
      detail={formatShortDate(date, today)}
      tone={date === today ? 'dueToday' : otherDayTone}
    />
  );
});
