export { StopPickerScreen as default } from '@/components/trip/stop-picker-screen';
