export { TextScreen as default } from '@/components/text-forecast/text-screen';
