import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AdaptiveRow } from '../../components/AdaptiveRow';
import { Button } from '../../components/Button';
import { DocumentDetails } from '../../components/documents/DocumentDetails';
import { PagePager } from '../../components/documents/PagePager';
import { PageStepper } from '../../components/documents/PageStepper';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LicencePlate } from '../../components/LicencePlate';
import { Screen } from '../../components/Screen';
import { selectDocumentById } from '../../features/Documents/documentSelectors';
import { getDocumentName } from '../../features/Documents/documentTypes';
import { selectSettings } from '../../features/Settings/settingsSlice';
import { selectVehicleById } from '../../features/Vehicles/vehicleSelectors';
import { useRecord } from '../../hooks/useRecord';
import { ComingReminders } from './ComingReminders';
import { DocumentActions } from './DocumentActions';
import { DocumentBadge } from './DocumentBadge';
import { IntegrityNotice } from './IntegrityNotice';

const PAGER_HEIGHT_RATIO = 0.48;

function DocumentView({ document, navigation }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { integrityOn } = useSelector(selectSettings);
  const vehicle = useRecord(selectVehicleById, document.vehicleId);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { id, pages, type } = document;
  const pageIndex = Math.min(selectedIndex, pages.length - 1);
  const name = getDocumentName(document);
  const renewDocument = () =>
    navigation.navigate('AddDocument', { vehicleId: vehicle.id, type, renewedId: id });

  return (
    <Screen
      title={name}
      action={
        <IconButton
          icon="create-outline"
          label={t('document.edit')}
          onPress={() => navigation.navigate('EditDocument', { documentId: id })}
        />
      }
      footer={<Button icon="refresh" label={t('document.renew')} onPress={renewDocument} />}
    >
      <AdaptiveRow>
        <LicencePlate plate={vehicle.plate} />
        <DocumentBadge document={document} />
      </AdaptiveRow>
      <View className="-mx-5" style={{ height: height * PAGER_HEIGHT_RATIO }}>
        <PagePager
          pages={pages}
          pageIndex={pageIndex}
          onPageChange={setSelectedIndex}
          getLabel={(index) => t('pages.label', { name, number: index + 1 })}
        />
      </View>
      <PageStepper pageIndex={pageIndex} pageCount={pages.length} onChange={setSelectedIndex} />
      {integrityOn && <IntegrityNotice document={document} />}
      <DocumentDetails document={document} />
      <ComingReminders document={document} />
      <DocumentActions document={document} />
    </Screen>
  );
}

export function DocumentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const document = useRecord(selectDocumentById, route.params.documentId);
  if (document) return <DocumentView document={document} navigation={navigation} />;

  // A delivered reminder can outlive its document.
  return (
    <Screen title={t('document.title')}>
      <EmptyState
        icon="document"
        title={t('document.goneTitle')}
        message={t('document.goneMessage')}
      />
    </Screen>
  );
}
