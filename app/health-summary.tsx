export { HealthSummaryScreen as default } from '@/components/log/HealthSummaryScreen';
