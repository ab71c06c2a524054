export { SummaryScreen as default } from '@/components/summary/summary-screen';
