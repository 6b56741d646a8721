import { removeClientLogo, saveClientLogo } from '@/hooks/projects/client-logo-writes';
import { showToast } from '@/hooks/show-toast';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

/** 300 dpi at a printed width of 1.7 inches. */
const MAX_LOGO_SIDE_PX = 512;

interface LogoEditor {
  readonly isBusy: boolean;
  readonly chooseLogo: () => void;
  readonly removeLogo: () => void;
}

export function useLogoEditor(projectId: string): LogoEditor {
  const { files, photos } = useServices();
  const { isRunning, runAction } = useAction();

  const pickAndSaveLogo = async (): Promise<void> => {
    const result = await photos.pickPhoto('library');
    if (result.status === 'cancelled') return;
    if (result.status !== 'picked') {
      showToast('error', 'We couldn’t open that picture. Try a different one.');
      return;
    }
    const pngBase64 = await photos
      .encodePng(result.photo, MAX_LOGO_SIDE_PX)
      .finally(() => photos.discardPhoto(result.photo));
    await saveClientLogo(files, projectId, pngBase64);
  };

  return {
    isBusy: isRunning,
    chooseLogo: () => runAction(pickAndSaveLogo),
    removeLogo: () => runAction(() => removeClientLogo(files, projectId)),
  };
}
