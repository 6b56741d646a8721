import type { Catalog } from '@/types/catalog.types';
import type { Services } from '@/types/services.types';
import type { Spec } from '@/types/spec.types';
import { createSpecDocument } from '@/utils/spec/create-spec-document';

/** A logo file that no longer exists is omitted, as on the screen. A failed read rejects. */
export async function shareSpec(
  { clock, files, printer }: Pick<Services, 'clock' | 'files' | 'printer'>,
  catalog: Catalog,
  draft: Omit<Spec, 'date' | 'logoPngBase64'>,
): Promise<void> {
  const { clientLogoUri } = draft.project;
  const logoPngBase64 = clientLogoUri ? await files.readFile(clientLogoUri, 'base64') : null;
  const spec = { ...draft, logoPngBase64, date: clock.getNow() };
  await printer.sharePdf(await createSpecDocument(catalog, spec));
}
