import { commonText, useText } from '../../i18n';
import { toast } from '../states/toast';

/** Most desktop browsers have no share sheet, so there the text is copied. */
export function useShare(): (content: { title: string; text: string }) => void {
  const { copied, unexpected } = useText(commonText);
  const hasShareSheet = Reflect.has(navigator, 'share');
  return (content) => {
    // Closing the sheet rejects, and is no fault.
    if (hasShareSheet) navigator.share(content).catch(() => undefined);
    else
      navigator.clipboard.writeText(content.text).then(
        () => toast.success(copied),
        () => toast.error(unexpected),
      );
  };
}
