import type { ToolViews } from '@/features/tool/tool-views';

import { ColorField } from './color-field';
import { DoseTable } from './dose-table';

export const lengthTapeViews: ToolViews = { fields: { color: ColorField }, Output: DoseTable };
