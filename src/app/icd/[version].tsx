export { IcdRoute as default } from '@/features/lookups/icd-screen';
