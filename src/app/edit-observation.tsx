export { EditObservationScreen as default } from '@/components/observations/edit-observation-screen';
