import { createContext, use, type ReactNode } from 'react';
import type { PlanEditor } from './usePlanEditor';
import { usePlanPreview, type PlanPreview } from './usePlanPreview';

const PreviewContext = createContext<PlanPreview | null>(null);

/** The preview follows the market. From here, a tick redraws only what shows it, and not the form. */
export function PreviewProvider({ editor, children }: { editor: PlanEditor; children: ReactNode }) {
  return <PreviewContext value={usePlanPreview(editor)}>{children}</PreviewContext>;
}

export const usePreview = (): PlanPreview => use(PreviewContext)!;
