import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { PagePager } from '../../components/documents/PagePager';
import { PageStepper } from '../../components/documents/PageStepper';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { selectOfficerView } from '../../features/Documents/documentSelectors';
import { getDocumentName } from '../../features/Documents/documentTypes';
import { selectIsUnlocked } from '../../features/Lock/lockSlice';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useMaxBrightness } from '../../hooks/useMaxBrightness';
import { DocumentTabs } from './DocumentTabs';
import { OfficerHeader } from './OfficerHeader';

export function OfficerPapers({ vehicle, exitError, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const view = useSelector((state) => selectOfficerView(state, vehicle.id));
  const isUnlocked = useSelector(selectIsUnlocked);
  const [selectedIndex, setSelectedIndex] = useState(0);
  useKeepAwake(isUnlocked);
  useMaxBrightness(isUnlocked);

  const entries = view.documents.flatMap((document) =>
    document.pages.map((page, pageIndex) => ({ document, page, pageIndex })),
  );
  const entryIndex = Math.min(selectedIndex, entries.length - 1);
  const entry = entries[entryIndex];
  const getLabel = (index) =>
    t('pages.label', {
      name: getDocumentName(entries[index].document),
      number: entries[index].pageIndex + 1,
    });

  return (
    <View className="flex-1 gap-3 bg-dark" style={{ paddingBottom: insets.bottom + 12 }}>
      <FocusedStatusBar />
      <OfficerHeader
        vehicle={vehicle}
        view={view}
        shownDocument={entry?.document}
        onClose={onClose}
      />
      {exitError && (
        <View className="px-5">
          <ErrorNotice error={exitError} />
        </View>
      )}
      {entry ? (
        <>
          <PagePager
            pages={entries.map(({ page }) => page)}
            pageIndex={entryIndex}
            onPageChange={setSelectedIndex}
            getLabel={getLabel}
            skeletonFill="darkSurface"
          />
          <PageStepper
            color="onDark"
            pageIndex={entry.pageIndex}
            pageCount={entry.document.pages.length}
            onChange={(pageIndex) => setSelectedIndex(entryIndex + pageIndex - entry.pageIndex)}
          />
          {view.documents.length > 1 && (
            <DocumentTabs
              view={view}
              shownDocument={entry.document}
              onSelect={(selected) =>
                setSelectedIndex(entries.findIndex(({ document }) => document === selected))
              }
            />
          )}
        </>
      ) : (
        <View className="flex-1 justify-center px-8">
          <AppText color="onDarkMuted" className="text-center">
            {t('officer.noPapers')}
          </AppText>
        </View>
      )}
    </View>
  );
}
