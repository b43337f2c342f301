import { createStore } from 'zustand/vanilla';
import type { Drawing } from '../../../domain/drawing';
import type { Shape } from '../../components/chart/model/shapes';
import { ApiError } from '../../services/apiError';
import type { ChartService } from '../../services/chartService';

interface Edit {
  shape: Shape;
  deleted: boolean;
  /** The version on screen when the edit was made. An undo has 0: it builds only on our own last save. */
  seen: number;
}

interface BookState {
  /** The saved drawings, with the edits that are on their way. */
  shapes: Shape[];
  canUndo: boolean;
  /** Edits are waiting after a save that failed. */
  unsaved: boolean;
}

interface Setbacks {
  onOutdated(): void;
  onRefused(error: ApiError): void;
}

const UNDO_STEPS = 50;

/** One symbol's drawings: shown at once, saved one edit at a time, and undone step by step. */
export function createDrawingBook(symbol: string, service: ChartService, setbacks: Setbacks) {
  const store = createStore<BookState>(() => ({ shapes: [], canUndo: false, unsaved: false }));
  const versionsWritten = new Map<string, number>();
  let saved: Drawing[] = [];
  let waiting: Edit[] = [];
  let undoSteps: Edit[] = [];
  let lastRequest: Promise<unknown> = Promise.resolve();

  /** Requests never overlap, so an old answer cannot land on a newer one. */
  function inTurn(request: () => Promise<void>): Promise<void> {
    const turn = lastRequest.then(request);
    lastRequest = turn.catch(() => undefined);
    return turn;
  }

  function publish(): void {
    const shapes = new Map<string, Shape>(saved.map(({ id, tool, points }) => [id, { id, tool, points }]));
    for (const { shape, deleted } of waiting) {
      if (deleted) shapes.delete(shape.id);
      else shapes.set(shape.id, shape);
    }
    store.setState({ shapes: [...shapes.values()], canUndo: undoSteps.length > 0 });
  }

  function abandon(id: string): void {
    waiting = waiting.filter(({ shape }) => shape.id !== id);
    undoSteps = undoSteps.filter(({ shape }) => shape.id !== id);
  }

  async function send({ shape, deleted, seen }: Edit): Promise<void> {
    const version = Math.max(seen, versionsWritten.get(shape.id) ?? 0);
    try {
      const { items, outdated } = await service.saveDrawings({
        symbol,
        drawings: [{ ...shape, version, deleted }],
      });
      saved = items;
      if (outdated.length === 0) {
        versionsWritten.set(shape.id, items.find(({ id }) => id === shape.id)?.version ?? version + 1);
        waiting.shift();
        return;
      }
      setbacks.onOutdated();
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 422)) throw error;
      setbacks.onRefused(error);
    }
    abandon(shape.id);
  }

  const sendWaiting = () =>
    inTurn(async () => {
      for (let edit = waiting[0]; edit; edit = waiting[0]) await send(edit).then(publish);
    }).then(
      () => store.setState({ unsaved: false }),
      () => store.setState({ unsaved: true }),
    );

  function enqueue(edit: Edit): void {
    const last = waiting.at(-1);
    // The first may be on the wire already. Behind it, a held arrow key makes one edit instead of dozens.
    if (waiting.length > 1 && last?.shape.id === edit.shape.id)
      Object.assign(last, edit, { seen: last.seen });
    else waiting.push(edit);
    publish();
    void sendWaiting();
  }

  function edit(shape: Shape, deleted: boolean): void {
    const before = store.getState().shapes.find(({ id }) => id === shape.id);
    undoSteps = [...undoSteps, { shape: before ?? shape, deleted: !before, seen: 0 }].slice(-UNDO_STEPS);
    enqueue({ shape, deleted, seen: saved.find(({ id }) => id === shape.id)?.version ?? 0 });
  }

  return {
    symbol,
    store,
    save: (shape: Shape) => edit(shape, false),
    remove: (shape: Shape) => edit(shape, true),

    undo(): void {
      const step = undoSteps.pop();
      if (step) enqueue(step);
    },

    async refresh(): Promise<void> {
      await inTurn(async () => {
        saved = await service.drawings(symbol);
        publish();
      });
      await sendWaiting();
    },
  };
}

export type DrawingBook = ReturnType<typeof createDrawingBook>;
