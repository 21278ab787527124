import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { getDocumentName } from '../../features/Documents/documentTypes';

const STATUS_ICONS = {
  valid: { name: 'checkmark-circle', color: 'brand', selectedColor: 'officerValid' },
  expired: { name: 'close-circle', color: 'dangerOnDark', selectedColor: 'officerExpired' },
};

// Leaves part of the previous tab in view.
const SCROLL_MARGIN = 100;

export function DocumentTabs({ view, shownDocument, onSelect }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const tabOffsetsRef = useRef({});

  useEffect(() => {
    const offset = tabOffsetsRef.current[shownDocument.id] ?? 0;
    scrollRef.current.scrollTo({ x: Math.max(0, offset - SCROLL_MARGIN), animated: false });
  }, [shownDocument.id]);

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1, gap: 6, paddingHorizontal: 20 }}
      >
        {view.documents.map((document) => {
          const isSelected = document === shownDocument;
          const status = view.expiredDocuments.includes(document) ? 'expired' : 'valid';
          const icon = STATUS_ICONS[status];
          return (
            <Touchable
              key={document.id}
              role="tab"
              aria-selected={isSelected}
              aria-label={`${getDocumentName(document)}, ${t(`status.${status}`)}`}
              onPress={() => onSelect(document)}
              onLayout={({ nativeEvent }) => {
                tabOffsetsRef.current[document.id] = nativeEvent.layout.x;
              }}
              className={`grow flex-row items-center justify-center gap-1 rounded-input px-3 ${isSelected ? 'bg-white' : 'bg-darkSurface'}`}
            >
              <Icon
                name={icon.name}
                size={16}
                color={isSelected ? icon.selectedColor : icon.color}
              />
              <AppText variant="pageNote" color={isSelected ? 'onBrand' : 'onDark'}>
                {getDocumentName(document)}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
