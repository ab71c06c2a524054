export { MyObservationsScreen as default } from '@/components/observations/my-observations-screen';
