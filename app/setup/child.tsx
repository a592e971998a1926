export { ChildSetupScreen as default } from '@/components/onboarding/ChildSetupScreen';
