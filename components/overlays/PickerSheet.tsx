import Check from 'lucide-react-native/icons/check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Column } from '../base/Stack';
import { Touchable } from '../base/Touchable';
import { Button } from '../controls/Button';
import { SearchField } from '../controls/SearchField';
import { filterOptions, type Option } from '../controls/options';
import { NoResults } from '../feedback/EmptyState';
import { radii, spacing } from '@/tokens/layout';
import { createStyles } from '@/tokens/theme';

import { Sheet } from './Sheet';

/** Shorter lists are quicker to scan than to search. */
const MIN_SEARCHABLE_COUNT = 9;

type Props<Value> = {
  title: string;
  options: Option<Value>[];
  selectedValues: Value[];
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Keeps the sheet open after a selection. */
  multiple?: boolean;
  /** Shown when there are no options: an empty state, or a ResourcePlaceholder while they load. */
  placeholder?: ReactNode;
  /** For options that the caller searches, such as on the server. The sheet then does not filter them. */
  search?: { text: string; setText: (text: string) => void };
  /** Follows the last option. */
  listFooter?: ReactNode;
  onEndReached?: () => void;
};

export function PickerSheet<Value>({
  title,
  options,
  selectedValues,
  onSelect,
  onClose,
  multiple,
  placeholder,
  search,
  listFooter,
  onEndReached,
}: Props<Value>) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const isSearchable = search !== undefined || options.length >= MIN_SEARCHABLE_COUNT;
  const matches = search ? options : filterOptions(options, query);

  function selectValue(value: Value) {
    onSelect(value);
    if (!multiple) onClose();
  }

  function renderOption({ value, label, detail }: Option<Value>) {
    const isSelected = selectedValues.includes(value);
    return (
      <Touchable
        role={multiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        onPress={() => selectValue(value)}
        style={[styles.option, isSelected && styles.selected]}
      >
        <Column gap="none" grow>
          <AppText variant="bodyStrong" color={isSelected ? 'primary' : 'text'}>
            {label}
          </AppText>
          {!!detail && (
            <AppText variant="caption" color="muted">
              {detail}
            </AppText>
          )}
        </Column>
        {isSelected && <Icon icon={multiple ? SquareCheck : Check} color="primary" />}
        {!isSelected && multiple && <Icon icon={Square} color="muted" />}
      </Touchable>
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      scrolls={false}
      isFullHeight={isSearchable}
      footer={multiple && <Button label="Done" onPress={onClose} />}
    >
      {isSearchable && (
        <SearchField placeholder="Search" value={search?.text ?? query} onChange={search?.setText ?? setQuery} />
      )}
      <FlatList
        data={matches}
        extraData={selectedValues}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={<>{options.length === 0 ? placeholder : <NoResults criteria="search" />}</>}
        ListFooterComponent={<>{listFooter}</>}
        onEndReached={onEndReached}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  list: { flexGrow: 0, flexShrink: 1, marginHorizontal: -spacing.sm },
  listContent: { paddingBottom: spacing.screen },
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    marginBottom: 2,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.primaryTint },
}));
