import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { useAppearance } from '../context/AppearanceContext';
import { selectLockStatus } from '../features/Lock/lockSlice';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ThemeView } from './ThemeView';

/** A bottom sheet, shown while mounted. The modal moves the screen reader's focus into it. */
export function Sheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const { isMotionReduced } = useAppearance();
  const insets = useSafeAreaInsets();
  const isLocked = useSelector(selectLockStatus) === 'locked';

  // A native modal would draw above the Lock screen.
  useEffect(() => {
    if (isLocked) onClose();
  }, [isLocked, onClose]);
  if (isLocked) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <ThemeView className="flex-1 bg-scrim">
        {/* Not a Pressable, which would take the focus that belongs in the sheet. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          className="grow"
          style={{ minHeight: insets.top + 24 }}
        />
        <View className="shrink rounded-t-header bg-surface" onAccessibilityEscape={onClose}>
          <ScrollView
            contentContainerStyle={{ gap: 12, padding: 20, paddingBottom: insets.bottom + 20 }}
          >
            <View className="-mr-2 flex-row items-center">
              <AppText variant="subtitle" role="heading" className="flex-1">
                {title}
              </AppText>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            {children}
          </ScrollView>
        </View>
      </ThemeView>
    </Modal>
  );
}
