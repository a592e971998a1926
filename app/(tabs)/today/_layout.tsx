export { TodayStack as default } from '@/components/navigation/TodayStack';

export const unstable_settings = { anchor: 'index' };
