export { RecoveryScreen as default } from '@/components/onboarding/RecoveryScreen';
