import { resetCalibration } from '@/hooks/scan/reset-calibration';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

/** Returns a function that asks for confirmation and then clears the calibration. */
export function useResetCalibration(): () => Promise<void> {
  const { dialogs } = useServices();
  const { runAction } = useAction();
  return async () => {
    const choice = await dialogs.askChoice({
      title: 'Reset calibration?',
      message: 'Your scans stay as they are. Calibrate with white paper before your next one.',
      choices: [{ value: 'reset', label: 'Reset', isDestructive: true }],
    });
    if (choice) await runAction(resetCalibration, { successMessage: 'Calibration reset' });
  };
}
