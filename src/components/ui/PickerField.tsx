import { useState } from 'react';
import { FieldButton, type FieldButtonProps } from './FieldButton';
import { PickerSheet, type PickerList } from './PickerSheet';

interface PickerFieldProps<Value> extends PickerList<Value>, Omit<FieldButtonProps, 'onPress' | 'text'> {
  onChange: (value: Value) => void;
}

export function PickerField<Value>({
  options,
  value,
  onChange,
  searchable,
  onSearch,
  loading,
  emptyText,
  ...field
}: PickerFieldProps<Value>) {
  const [open, setOpen] = useState(false);
  // A list that the server searches may not hold the chosen value just now.
  const unlisted = onSearch && typeof value === 'string' ? value : undefined;
  return (
    <>
      <FieldButton
        {...field}
        text={options.find((option) => option.value === value)?.label ?? unlisted}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        visible={open}
        title={field.label}
        onClose={() => setOpen(false)}
        onSelect={onChange}
        {...{ options, value, searchable, onSearch, loading, emptyText }}
      />
    </>
  );
}
