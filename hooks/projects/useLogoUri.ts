import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';

/** The logo as a data URI. It is null while it loads, and if the file is missing or unreadable. */
export function useLogoUri(fileName: string | undefined): string | null {
  const { files } = useServices();
  const [logo, setLogo] = useState<{ fileName: string; base64: string | null } | null>(null);

  useEffect(() => {
    if (!fileName) return;
    let isCurrent = true;
    files.readFile(fileName, 'base64').then(
      (base64) => isCurrent && setLogo({ fileName, base64 }),
      (error) => console.warn(`Reading ${fileName} failed`, error),
    );
    return () => {
      isCurrent = false;
    };
  }, [files, fileName]);

  return logo?.base64 && logo.fileName === fileName ? `data:image/png;base64,${logo.base64}` : null;
}
