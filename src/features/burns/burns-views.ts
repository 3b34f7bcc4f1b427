import type { ToolViews } from '@/features/tool/tool-views';

import { BurnsOutput } from './burns-output';
import { DiagramCard } from './diagram-card';
import { MarkEditorProvider } from './mark-editor';
import { RegionPanel } from './region-panel';

export const burnsViews: ToolViews = {
  Provider: MarkEditorProvider,
  fields: { marks: DiagramCard },
  editors: { marks: RegionPanel },
  Output: BurnsOutput,
};
