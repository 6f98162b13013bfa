import { Chip, ChipRow } from '@/components/controls/Chip';

type Props = { suggestions: string[]; value: string; onSelect: (suggestion: string) => void };

/** Values already in use, under a text field, so that one thing keeps one spelling. */
export function SuggestionChips({ suggestions, value, onSelect }: Props) {
  if (suggestions.length === 0) return null;
  return (
    <ChipRow>
      {[...new Set(suggestions)].map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          isSelected={suggestion === value}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
