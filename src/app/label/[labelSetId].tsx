export { LabelRoute as default } from '@/features/lookups/label-screen';
