import Pdf from 'react-native-pdf';

/** `uri` must be a file: the library copies a base64 source to the cache and leaves it there. */
export function PdfView({ uri, password, backgroundColor, onError }) {
  return (
    <Pdf
      source={{ uri }}
      password={password ?? ''}
      onError={onError}
      style={{ flex: 1, backgroundColor }}
    />
  );
}
