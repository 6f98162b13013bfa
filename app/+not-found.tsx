export { NotFoundScreen as default } from '@/domains/shell/FailureScreens';
