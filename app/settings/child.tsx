export { ChildProfileScreen as default } from '@/components/settings/ChildProfileScreen';
