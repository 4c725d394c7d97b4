import { useEffect, useState } from 'react';
import { useServices } from '../../services/services';

export interface Recordings {
  uris: Readonly<Record<string, string>>;
  keep(key: string, uri: string): void;
}

/** The latest recording for each key. All are removed when the component goes. */
export function useRecordings(): Recordings {
  const { files } = useServices();
  const [made] = useState(() => new Set<string>());
  const [uris, setUris] = useState<Recordings['uris']>({});

  useEffect(() => () => made.forEach((uri) => files.removeRecording(uri)), [made, files]);

  return {
    uris,
    keep(key, uri) {
      made.add(uri);
      setUris((earlier) => ({ ...earlier, [key]: uri }));
    },
  };
}
