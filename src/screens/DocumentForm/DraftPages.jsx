import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PagePreview } from '../../components/documents/PagePreview';
import { PageStepper } from '../../components/documents/PageStepper';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';

const PREVIEW_HEIGHT = 170;

/** Shows one page of `draft` at a time, with controls to rotate, reorder, remove and add pages. */
export function DraftPages({ draft, onAddPages }) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const pageCount = draft.pages.length;
  const pageIndex = Math.min(selectedIndex, pageCount - 1);

  function movePage(targetIndex) {
    draft.swapPages(pageIndex, targetIndex);
    setSelectedIndex(targetIndex);
  }

  const moveActions = [
    {
      icon: 'arrow-back',
      label: t('pages.moveEarlier'),
      isDisabled: pageIndex === 0,
      onPress: () => movePage(pageIndex - 1),
    },
    {
      icon: 'arrow-forward',
      label: t('pages.moveLater'),
      isDisabled: pageIndex === pageCount - 1,
      onPress: () => movePage(pageIndex + 1),
    },
  ];
  const actions = [
    { icon: 'refresh', label: t('pages.rotate'), onPress: () => draft.rotatePage(pageIndex) },
    ...(pageCount > 1 ? moveActions : []),
    {
      icon: 'trash-outline',
      label: t('common.remove'),
      onPress: () => draft.removePage(pageIndex),
    },
    { icon: 'add-circle-outline', label: t('pages.add'), onPress: onAddPages },
  ];

  return (
    <>
      <PagePreview
        page={draft.pages[pageIndex]}
        label={t('progress.page', { current: pageIndex + 1, total: pageCount })}
        collapsedHeight={PREVIEW_HEIGHT}
      >
        <PageStepper pageIndex={pageIndex} pageCount={pageCount} onChange={setSelectedIndex} />
        <View className="-mb-1.5 flex-row flex-wrap justify-evenly pt-1">
          {actions.map(({ icon, label, isDisabled, onPress }) => (
            <Touchable
              key={label}
              isDisabled={isDisabled || draft.task.isPending}
              onPress={onPress}
              className="min-w-12 items-center justify-center px-1.5"
            >
              <Icon name={icon} size={20} />
              <AppText variant="tab">{label}</AppText>
            </Touchable>
          ))}
        </View>
      </PagePreview>
      <ErrorNotice error={draft.task.error} />
    </>
  );
}
