import ChartSpline from 'lucide-react-native/icons/chart-spline';
import LampCeiling from 'lucide-react-native/icons/lamp-ceiling';
import Weight from 'lucide-react-native/icons/weight';

import { fentonTool } from '@/domain/tools/fenton';
import { growthTool } from '@/domain/tools/growth';
import { phototherapyTool } from '@/domain/tools/phototherapy';
import { fentonViews } from '@/features/charts/fenton-views';
import { growthViews } from '@/features/charts/growth-views';
import { phototherapyViews } from '@/features/charts/phototherapy-views';

import type { CatalogueEntry } from './catalogue-entry';

export const CHART_ENTRIES: readonly CatalogueEntry[] = [
  { ...growthTool, icon: ChartSpline, getViews: () => growthViews },
  { ...fentonTool, icon: Weight, getViews: () => fentonViews },
  { ...phototherapyTool, icon: LampCeiling, getViews: () => phototherapyViews },
];
