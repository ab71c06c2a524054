export { NearbyReportsScreen as default } from '@/components/observations/nearby-reports-screen';
