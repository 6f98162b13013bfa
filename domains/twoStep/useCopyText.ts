import { useAction } from '@/components/feedback/useAction';
import { useToast } from '@/components/overlays/Toast';
import { useServices } from '@/core/device/ServicesContext';

/** Returns the function that copies `text` and confirms it with `message`. */
export function useCopyText(text: string, message: string) {
  const { clipboard } = useServices();
  const showToast = useToast();
  return useAction(async () => {
    await clipboard.copyText(text);
    showToast({ message });
  }).run;
}
