import { Image } from 'expo-image';
import { useMemo } from 'react';

import { PAGE_MIME_TYPE } from '../../constants/pages';
import { useAdapters } from '../../context/AdaptersContext';

/** Draws a JPEG from memory, filling its parent. The library would otherwise cache it to disk. */
export function PageImage({ bytes, label, onLoad }) {
  const { encoding } = useAdapters();
  const source = useMemo(
    () => ({ uri: `data:${PAGE_MIME_TYPE};base64,${encoding.encodeBase64(bytes)}` }),
    [encoding, bytes],
  );
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={source}
      cachePolicy="none"
      contentFit="contain"
      // A page that is downscaled to its view would blur when zoomed.
      allowDownscaling={false}
      onLoad={onLoad}
      style={{ flex: 1, borderRadius: 8 }}
    />
  );
}
