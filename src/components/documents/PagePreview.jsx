import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePreventScreenCapture } from '../../hooks/usePreventScreenCapture';
import { IconButton } from '../IconButton';
import { PageImage } from './PageImage';
import { VaultPage } from './VaultPage';
import { ZoomablePage } from './ZoomablePage';

/**
 * The top of one draft or stored `page`, which expands to the whole page. `children` go below it,
 * inside the frame.
 */
export function PagePreview({ page, label, collapsedHeight = 280, children }) {
  const { t } = useTranslation();
  const canDraw = usePreventScreenCapture();
  const [isExpanded, setIsExpanded] = useState(false);
  const [zoomedPage, setZoomedPage] = useState(null);

  return (
    <View className="rounded-card bg-surfaceMuted p-2.5">
      <View
        className="min-h-14 overflow-hidden rounded-lg"
        style={{ maxHeight: isExpanded ? undefined : collapsedHeight }}
      >
        <View className="w-full" style={{ aspectRatio: page.width / page.height }}>
          {canDraw && (
            <ZoomablePage
              page={page}
              isZoomed={page === zoomedPage}
              onZoomChange={(isZoomed) => setZoomedPage(isZoomed ? page : null)}
            >
              {page.bytes ? (
                <PageImage bytes={page.bytes} label={label} />
              ) : (
                <VaultPage page={page} label={label} />
              )}
            </ZoomablePage>
          )}
        </View>
        <IconButton
          icon={isExpanded ? 'contract-outline' : 'expand-outline'}
          color="white"
          label={t('pages.showWhole')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="absolute right-1 top-1 bg-scrim"
        />
      </View>
      {children}
    </View>
  );
}
