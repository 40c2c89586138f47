import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, MAXIMUM_FONT_SCALE, spacing, textVariants, TOUCH_TARGET } from '../../constants/theme';
import { IconButton } from './Button';
import { Field, getControlStyle } from './Field';
import { Icon } from './Icon';
import { getFontFamily } from './Text';

/** A sheet moves above the keyboard only for its own text input component. */
export const IsInSheetContext = createContext(false);

export function TextField({ label, error, hint, leading, trailing, style, onBlur, selectTextOnFocus, ...inputProps }) {
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={getControlStyle({ hasError: Boolean(error), isFocused })}>
        {leading}
        <Input
          aria-label={label ?? inputProps.placeholder}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          // Android selects the text again at the next layout of a focused field, and the next key then replaces it.
          selectTextOnFocus={selectTextOnFocus && !isFocused}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { fontFamily: getFontFamily(inputProps.value || inputProps.placeholder) },
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

export function SearchField({ value, onChangeText, ...props }) {
  const { t } = useTranslation();
  return (
    <TextField
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <View style={styles.searchIcon}>
          <Icon name="search-outline" size={18} color={colors.textMuted} />
        </View>
      }
      trailing={
        value !== '' && <IconButton icon="close" size={18} label={t('clear')} onPress={() => onChangeText('')} />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontSize: textVariants.input.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { maxHeight: 140, paddingTop: spacing.md, paddingBottom: spacing.md },
  searchIcon: { paddingLeft: spacing.md },
});
