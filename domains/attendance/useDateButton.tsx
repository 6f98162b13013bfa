import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { DatePickerSheet } from '@/components/overlays/DatePickerSheet';
import { useToday } from '@/core/session/clock';

/** Returns the date that a screen shows, which follows today until another is chosen, and the header button for it. */
export function useDateButton() {
  const today = useToday();
  const [pastDate, setPastDate] = useState<string>();
  const [isOpen, setIsOpen] = useState(false);
  const date = pastDate ?? today;
  const dateButton = (
    <>
      <IconButton icon={CalendarDays} label="Choose a date" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DatePickerSheet
          title="Date"
          value={date}
          maximum={today}
          onSelect={(picked) => setPastDate(picked === today ? undefined : picked)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
  return { date, isToday: date === today, showToday: () => setPastDate(undefined), dateButton };
}
