export { MomentsSetupScreen as default } from '@/components/onboarding/MomentsSetupScreen';
