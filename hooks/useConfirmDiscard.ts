import { useServices } from '@/hooks/useServices';

/** Returns a function that asks before typed text is lost, and resolves to true on Discard. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { dialogs } = useServices();
  return async () => {
    const choice = await dialogs.askChoice({
      title: 'Discard your changes?',
      choices: [{ value: 'discard', label: 'Discard', isDestructive: true }],
      cancelLabel: 'Keep editing',
    });
    return choice === 'discard';
  };
}
