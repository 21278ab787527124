import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useAdapters } from '../../context/AdaptersContext';
import { useAppearance } from '../../context/AppearanceContext';
import { ScanStatus } from './ScanStatus';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

const FramingGuide = () => (
  <View className="m-5 flex-1">
    {CORNER_CLASSES.map((cornerClass) => (
      <View key={cornerClass} className={`absolute h-12 w-12 border-brand ${cornerClass}`} />
    ))}
  </View>
);

function SideButton({ label, color, className, ...props }) {
  return (
    <Touchable
      className={`flex-1 items-center justify-center rounded-button ${className}`}
      {...props}
    >
      <AppText variant="barTitle" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function Scanner({ draft, onDone, onClose, onError }) {
  const { t } = useTranslation();
  const { Viewfinder } = useAdapters().camera;
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const viewfinderRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { pages, task } = draft;
  const hasNewPage = Boolean(pages.at(-1)?.bytes);

  const capturePage = () =>
    draft.addFiles(async () => [await viewfinderRef.current.capturePhoto()], {
      isCameraScan: true,
    });

  return (
    <View
      className="flex-1 bg-dark"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <FocusedStatusBar />
      <View className="min-h-16 flex-row items-center justify-between px-2">
        <IconButton
          icon="close"
          color="onDark"
          label={t('camera.close')}
          onPress={pages.length > 0 ? onDone : onClose}
        />
        <AppText variant="barTitle" color="onDark" role="heading">
          {t('camera.pageNumber', { number: pages.length + 1 })}
        </AppText>
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          color={isTorchOn ? 'brand' : 'onDark'}
          label={t('camera.torch')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <View className="flex-1 overflow-hidden bg-darkSurface">
        <Viewfinder
          ref={viewfinderRef}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
        <FramingGuide />
      </View>
      <View className="gap-4 px-5 py-4">
        <ScanStatus draft={draft} />
        <View className="flex-row items-center justify-center gap-4">
          {hasNewPage && (
            <SideButton
              label={t('camera.retake')}
              color="onDark"
              className="bg-darkSurface"
              isDisabled={task.isPending}
              onPress={() => draft.removePage(pages.length - 1)}
            />
          )}
          <Touchable
            aria-label={t('camera.capture')}
            isDisabled={!isReady}
            onPress={capturePage}
            className="h-[76px] w-[76px] rounded-full border-4 border-white p-1"
          >
            <View className="flex-1 items-center justify-center rounded-full bg-white">
              {task.isPending && <ActivityIndicator color={colors.dark} aria-hidden />}
            </View>
          </Touchable>
          {hasNewPage && (
            <SideButton
              label={t('common.done')}
              color="onBrand"
              className="bg-brand"
              isDisabled={task.isPending}
              onPress={onDone}
            />
          )}
        </View>
      </View>
    </View>
  );
}
