import { View } from 'react-native';

import { usePreventScreenCapture } from '../../hooks/usePreventScreenCapture';
import { PageImage } from './PageImage';
import { VaultPage } from './VaultPage';
import { ZoomablePage } from './ZoomablePage';

/** A framed, zoomable view of one draft or stored `page`. `children` go below it, in the frame. */
export function PagePreview({ page, label, height = 320, children }) {
  const canDraw = usePreventScreenCapture();
  return (
    <View className="rounded-card bg-surfaceMuted p-2.5">
      <View style={{ height }}>
        {canDraw && (
          <ZoomablePage key={label} page={page}>
            {page.bytes ? (
              <PageImage bytes={page.bytes} label={label} />
            ) : (
              <VaultPage page={page} label={label} />
            )}
          </ZoomablePage>
        )}
      </View>
      {children}
    </View>
  );
}
