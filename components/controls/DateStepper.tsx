import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';

import { Row } from '../base/Stack';
import { DatePickerSheet } from '../overlays/DatePickerSheet';
import { formatDate, shiftDays } from '@/core/format/dates';
import { useToday } from '@/core/session/clock';

import { Button } from './Button';
import { IconButton } from './IconButton';

/** Selects today or an earlier date, one day at a time or from the picker. */
export function DateStepper({ date, onChange }: { date: string; onChange: (date: string) => void }) {
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const label = date === today ? `Today, ${formatDate(date, 'd MMM')}` : formatDate(date, 'EEE, d MMM yyyy');
  return (
    <Row gap="sm">
      <Button compact grow variant="tinted" icon={Calendar} label={label} onPress={() => setIsPicking(true)} />
      <IconButton icon={ChevronLeft} label="Previous day" onPress={() => onChange(shiftDays(date, -1))} />
      <IconButton
        icon={ChevronRight}
        label="Next day"
        disabled={date >= today}
        onPress={() => onChange(shiftDays(date, 1))}
      />
      {isPicking && (
        <DatePickerSheet
          title="Date"
          value={date}
          maximum={today}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}
