export { ChooseModeScreen as default } from '@/features/onboarding/choose-mode-screen';
