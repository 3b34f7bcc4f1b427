export { DrugRoute as default } from '@/features/lookups/drug-screen';
