import { SNAP_ITEMS } from '@/domain/tools/snap-iv/items';
import type { ToolViews } from '@/features/tool/tool-views';

import { ProgressToolbar } from './progress-toolbar';
import { RatingItem } from './rating-item';
import { SnapResults } from './snap-results';

export const snapViews: ToolViews = {
  Toolbar: ProgressToolbar,
  fields: Object.fromEntries(
    SNAP_ITEMS.map((item) => [item.inputKey, () => <RatingItem {...item} />]),
  ),
  Output: SnapResults,
};
