export { VitalsScreen as default } from '@/features/vitals/vitals-screen';
