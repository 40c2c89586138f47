import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { filterByQuery } from '../../utils/search';
import { NoMatchesState } from './EmptyState';
import { Field, getControlStyle } from './Field';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SearchField } from './TextField';
import { Touchable } from './Touchable';

const SEARCH_THRESHOLD = 10;

/** A field that shows `valueLabel` and opens a picker. */
export function PickerField({ label, valueLabel, leading, error, hint, style, onPress, testID }) {
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Touchable
        aria-label={`${label}, ${valueLabel}`}
        testID={testID}
        onPress={onPress}
        style={[getControlStyle({ hasError: Boolean(error) }), styles.control]}
      >
        {leading}
        <Text variant="input" numberOfLines={2} style={styles.value}>
          {valueLabel}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
    </Field>
  );
}

export function OptionRow({ option, isSelected, onSelect, trailing }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={option.leading}
      title={option.label}
      subtitle={option.description}
      subtitleColor={colors.textSecondary}
      trailing={
        <>
          {trailing}
          {isSelected && <Icon name="checkmark" color={colors.primary} />}
        </>
      }
      onPress={() => onSelect(option.value)}
      style={[styles.option, isSelected && styles.selectedOption]}
    />
  );
}

function SearchableOptions({ options, value, onSelect }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = filterByQuery(options, query, (option) => `${option.label} ${option.keywords ?? ''}`);
  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('search')} style={styles.search} />
      <BottomSheetFlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => <OptionRow option={item} isSelected={item.value === value} onSelect={onSelect} />}
        ListEmptyComponent={<NoMatchesState />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

/** `options` is `[{ value, label, description?, keywords?, leading? }]`. A long list gets a search field. */
export function OptionSheet({ title, options, value, onSelect, onClose }) {
  const isSearchable = options.length > SEARCH_THRESHOLD;
  return (
    <Sheet title={title} isTall={isSearchable} onClose={onClose}>
      {isSearchable ? (
        <SearchableOptions options={options} value={value} onSelect={onSelect} />
      ) : (
        options.map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onSelect={onSelect}
          />
        ))
      )}
    </Sheet>
  );
}

export function SelectField({ options, value, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(nextValue) {
    setIsOpen(false);
    onChange(nextValue);
  }

  const valueLabel = options.find((option) => option.value === value)?.label ?? '';
  return (
    <>
      <PickerField {...fieldProps} valueLabel={valueLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={selectOption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control: { gap: spacing.sm, paddingHorizontal: spacing.md },
  value: { flex: 1, paddingVertical: spacing.xs },
  option: { paddingHorizontal: spacing.lg, borderBottomWidth: 1, borderBottomColor: colors.border },
  selectedOption: { backgroundColor: colors.primaryTint },
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
});
