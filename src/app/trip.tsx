export { TripScreen as default } from '@/components/trip/trip-screen';
