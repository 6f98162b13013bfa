import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { Icon } from '../base/Icon';
import { useHasLargeText } from '../layout/useHasLargeText';

import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

const MAX_QUERY_LENGTH = 100;

type Props = { placeholder: string; value: string; onChange: (text: string) => void; autoFocus?: boolean };

export function SearchField({ placeholder, value, onChange, autoFocus }: Props) {
  const hasLargeText = useHasLargeText();
  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      // A placeholder cannot wrap, so a long one would be clipped.
      placeholder={hasLargeText ? 'Search' : placeholder}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon icon={Search} color="muted" size={18} />}
      trailing={value !== '' && <IconButton plain icon={X} label="Clear search" onPress={() => onChange('')} />}
    />
  );
}
