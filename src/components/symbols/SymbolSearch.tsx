import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/data';
import { useErrorText } from '../../i18n';
import { PickerSheet } from '../ui';

interface SymbolSearchProps {
  accountId: string;
  current: string;
  onSelect(symbol: string): void;
  onClose(): void;
}

export function SymbolSearch({ accountId, current, onSelect, onClose }: SymbolSearchProps) {
  const { t } = useTranslation('chart');
  const errorText = useErrorText();
  const { symbols } = useServices();
  const [typed, setTyped] = useState('');
  const { data, error, isPending } = useQuery({
    queryKey: ['symbols', accountId, typed],
    queryFn: ({ signal }) => symbols.search(accountId, typed, signal),
    placeholderData: keepPreviousData,
  });

  return (
    <PickerSheet
      visible
      title={t('symbol.choose')}
      options={
        data?.items.map(({ name, description }) => ({ value: name, label: name, detail: description })) ?? []
      }
      value={current}
      loading={isPending}
      emptyText={error ? errorText(error) : t('symbol.none')}
      onSearch={(text) => setTyped(text.trim())}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
