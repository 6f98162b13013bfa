export { TabsLayout as default } from '@/domains/shell/TabsLayout';
