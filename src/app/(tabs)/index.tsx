export { ForecastUnavailable as default } from '@/components/forecast/forecast-unavailable';
