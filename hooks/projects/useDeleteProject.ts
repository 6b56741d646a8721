import { deleteProject } from '@/hooks/projects/delete-project';
import { showToast } from '@/hooks/show-toast';
import { useAction } from '@/hooks/useAction';
import { useNavigateBack } from '@/hooks/useNavigateBack';
import { useServices } from '@/hooks/useServices';
import type { Project } from '@/types/project.types';
import { createDeletionQuestion } from '@/utils/projects/create-deletion-question';

/** Returns a function that asks about the palettes, deletes the project and leaves the screen. */
export function useDeleteProject(
  project: Project,
  onBeforeDelete: () => void,
): (paletteCount: number, roomCount: number) => Promise<void> {
  const navigateBack = useNavigateBack();
  const { dialogs, files } = useServices();
  const { runAction } = useAction();

  const deleteProjectAndNavigateBack = async (paletteAction: 'keep' | 'delete'): Promise<void> => {
    onBeforeDelete();
    const status = await deleteProject(files, project, paletteAction);
    if (status === 'deleted') showToast('success', 'Project deleted');
    else
      showToast(
        'error',
        'The project was deleted, but its palettes weren’t. Find them under Palettes.',
      );
    navigateBack();
  };

  return async (paletteCount, roomCount) => {
    const paletteAction = await dialogs.askChoice(
      createDeletionQuestion(project.name, paletteCount, roomCount),
    );
    if (!paletteAction) return;
    await runAction(() => deleteProjectAndNavigateBack(paletteAction), {
      failureMessage: 'We couldn’t delete this project, so nothing changed. Try again.',
    });
  };
}
