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

export function DocumentTabs({ view, shownDocument, onSelect }) {
  const { t } = useTranslation();
  return (
    <View>
      <ScrollView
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
              className={`grow flex-row items-center justify-center gap-1 rounded-input px-3 ${isSelected ? 'bg-white' : 'bg-darkSurface'}`}
            >
              <Icon
                name={icon.name}
                size={16}
                color={isSelected ? icon.selectedColor : icon.color}
              />
              <AppText variant="label" color={isSelected ? 'onBrand' : 'onDark'}>
                {getDocumentName(document)}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
