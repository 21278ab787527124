import { useEffect, useState } from 'react';

import { readBlob } from './blobs';

export const createPdfView = (fileSystem) =>
  function PdfView({ uri }) {
    const [objectUrl, setObjectUrl] = useState();
    useEffect(() => {
      readBlob(fileSystem, uri, 'application/pdf').then((blob) =>
        setObjectUrl(URL.createObjectURL(blob)),
      );
    }, [uri]);
    return <iframe title="Original PDF" src={objectUrl} style={{ flex: 1, border: 0 }} />;
  };
