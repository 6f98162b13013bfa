export { TwoStepScreen as default } from '@/domains/twoStep/TwoStepScreen';
