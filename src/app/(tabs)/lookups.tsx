export { LookupsScreen as default } from '@/features/lookups/lookups-screen';
