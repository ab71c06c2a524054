export { ObservationPositionScreen as default } from '@/components/observations/observation-position-screen';
