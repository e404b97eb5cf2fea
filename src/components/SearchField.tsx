import type { ReactNode } from 'react';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** A text field whose `label` is its placeholder. Pair it with `useSearchQuery`. */
export function SearchField(props: TextFieldProps): ReactNode {
  const { label, value, onChangeText } = props;
  const clearButton = (
    <IconButton icon="close" label="Clear search" variant="plain" onPress={() => onChangeText('')} />
  );
  return (
    <TextField
      isLabelHidden
      icon="magnify"
      placeholder={label}
      autoCorrect={false}
      enterKeyHint="search"
      accessory={value === '' ? null : clearButton}
      {...props}
    />
  );
}
