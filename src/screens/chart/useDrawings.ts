import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { drawingSymbolOf, MAX_DRAWINGS_A_SYMBOL, MAX_DRAWINGS_A_USER } from '../../../domain/drawing';
import { createSketch } from '../../components/chart/model/sketch';
import { toast } from '../../components/ui';
import { useDisabledReason, useServices, useSocketMessage } from '../../hooks/data';
import { createChartService } from '../../services/chartService';
import { useChartSettings } from './chartSettings';
import { createDrawingBook, type DrawingBook } from './drawingBook';

const LIMITS = { symbolLimit: MAX_DRAWINGS_A_SYMBOL, userLimit: MAX_DRAWINGS_A_USER };

/** Gives each symbol one book for as long as the screen lives, so that unsaved edits outlast a switch. */
export function useDrawingBooks(): (symbol: string) => DrawingBook {
  const { i18n } = useTranslation();
  const { http } = useServices();
  const [bookOf] = useState(() => {
    const books = new Map<string, DrawingBook>();
    return (name: string) => {
      const symbol = drawingSymbolOf(name);
      const book =
        books.get(symbol) ??
        createDrawingBook(symbol, createChartService(http), {
          onOutdated: () => toast.info(i18n.t('chart:drawings.outdated')),
          onRefused: ({ code }) =>
            toast.error(
              code === 'too_many_drawings'
                ? i18n.t('chart:drawings.tooMany', LIMITS)
                : i18n.t('chart:drawings.refused'),
            ),
        });
      books.set(symbol, book);
      return book;
    };
  });
  return bookOf;
}

/** Keeps a book level with the user's other clients, and gives the sketch that edits it. */
export function useDrawings(book: DrawingBook, digits: number) {
  const { shapes, canUndo, unsaved } = useStore(book.store);
  const magnet = useChartSettings((settings) => settings.magnet);
  const editable = !useDisabledReason();
  const sketch = useMemo(() => createSketch({ ...book, newId: randomUUID }), [book]);

  // As a query, so that it is read again after each reconnect.
  const { isError, refetch } = useQuery({
    queryKey: ['drawings', book.symbol],
    queryFn: () => book.refresh().then(() => null),
  });
  useSocketMessage('drawings_changed', ({ symbol }) => {
    if (symbol === book.symbol) book.refresh().catch(() => refetch());
  });
  useLayoutEffect(
    () => sketch.update({ shapes, digits, magnet, editable }),
    [sketch, shapes, digits, magnet, editable],
  );

  const setback = unsaved ? 'unsaved' : isError ? 'unloaded' : null;
  return { sketch, canUndo, setback, retry: () => void refetch() } as const;
}
