import { createStore } from 'zustand/vanilla';
import { POINTS_OF_TOOL, samePoints, type DrawingTool } from '../../../../domain/drawing';
import { distanceBetween, type Point } from './geometry';
import type { Projection } from './projection';
import { drawingPointAt, gripAt, handlesOf, shifted, spineOf, type Grip, type Shape } from './shapes';

interface SketchState {
  shapes: Shape[];
  digits: number;
  magnet: boolean;
  /** False while a change could not be saved. */
  editable: boolean;
  /** The tool that the next press draws with. */
  tool: DrawingTool | null;
  selectedId: string | null;
  /** A drawing being made or dragged, shown in place of its saved self. */
  draft: Shape | null;
}

interface SketchOutput {
  newId(): string;
  save(shape: Shape): void;
  remove(shape: Shape): void;
  undo(): void;
}

/** A shorter line is a slip of the hand, and waits for its second point. */
const SHORTEST_LINE = 6;
const IDLE = { tool: null, selectedId: null, draft: null };

/** Making, selecting and changing drawings, whatever the pointer or key that asks for it. */
export function createSketch(output: SketchOutput) {
  const store = createStore<SketchState>(() => ({
    shapes: [],
    digits: 0,
    magnet: false,
    editable: false,
    ...IDLE,
  }));
  const { getState, setState } = store;

  const selected = () => getState().shapes.find(({ id }) => id === getState().selectedId);

  const withPoint = (shape: Shape, index: number, at: Point, view: Projection): Shape => ({
    ...shape,
    points: shape.points.map((point, each) =>
      each === index ? drawingPointAt(at, view, getState()) : point,
    ),
  });

  function keep(shape: Shape): void {
    const saved = getState().shapes.find(({ id }) => id === shape.id);
    if (!saved || !samePoints(saved.points, shape.points)) output.save(shape);
    setState({ ...IDLE, selectedId: shape.id });
  }

  /** Starts a drawing with the armed tool, all of its points in one place. */
  function begin(at: Point, view: Projection): void {
    const { tool } = getState();
    if (!tool) return;
    const points = Array.from({ length: POINTS_OF_TOOL[tool] }, () => drawingPointAt(at, view, getState()));
    setState({ draft: { id: output.newId(), tool, points } });
  }

  /** Lets the last point of a half-made drawing follow the pointer. */
  function aim(at: Point, view: Projection): void {
    const { tool, draft } = getState();
    if (tool && draft) setState({ draft: withPoint(draft, draft.points.length - 1, at, view) });
  }

  /** Puts down the armed tool's next point, and keeps the drawing once it is whole. */
  function place(at: Point, view: Projection): void {
    if (getState().draft) aim(at, view);
    else begin(at, view);
    const { draft } = getState();
    if (draft && distanceBetween(...spineOf(draft, view)) >= SHORTEST_LINE) keep(draft);
  }

  /** The selected drawing is tried first, so that it can be taken from under others. */
  function grip(at: Point, view: Projection, reach: number): Grip | null {
    const { shapes, editable } = getState();
    if (!editable) return null;
    const first = selected();
    return (first && gripAt(at, [first], view, reach)) ?? gripAt(at, shapes, view, reach);
  }

  /** Starts a drag, and answers with what to call as it goes on. */
  function take({ shape, handle }: Grip, view: Projection): (by: Point) => void {
    const held = handle === null ? undefined : handlesOf(shape, view)[handle];
    setState({ selectedId: shape.id, draft: shape });
    return (by) => {
      if (!getState().draft) return;
      const draft =
        held && handle !== null
          ? withPoint(shape, handle, { x: held.x + by.x, y: held.y + by.y }, view)
          : shifted(shape, by, view, getState().digits);
      setState({ draft });
    };
  }

  return {
    store,
    begin,
    aim,
    place,
    grip,
    take,
    letGo: () => setState({ draft: null }),
    cancel: () => setState(IDLE),
    select: (selectedId: string | null) => setState({ selectedId }),
    arm: (tool: DrawingTool) => setState({ ...IDLE, tool: getState().editable ? tool : null }),

    drop(): void {
      const { draft } = getState();
      if (draft) keep(draft);
    },

    nudge(by: Point, view: Projection): void {
      const shape = selected();
      if (shape) keep(shifted(shape, by, view, getState().digits));
    },

    removeSelected(): void {
      const shape = selected();
      setState(IDLE);
      if (shape) output.remove(shape);
    },

    undo(): void {
      setState(IDLE);
      if (getState().editable) output.undo();
    },

    /** Lets go of a drawing that has been deleted elsewhere, and of everything once editing stops. */
    update(given: Pick<SketchState, 'shapes' | 'digits' | 'magnet' | 'editable'>): void {
      const { selectedId } = getState();
      const lost = selectedId !== null && !given.shapes.some(({ id }) => id === selectedId);
      setState(lost || !given.editable ? { ...given, ...IDLE } : given);
    },
  };
}

export type Sketch = ReturnType<typeof createSketch>;
