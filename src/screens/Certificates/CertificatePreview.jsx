import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { DocumentDetails } from '../../components/documents/DocumentDetails';
import { PagePreview } from '../../components/documents/PagePreview';
import { PageStepper } from '../../components/documents/PageStepper';
import { useSaveDocument } from '../../components/documents/useSaveDocument';
import { VehicleMatchNotice } from '../../components/documents/VehicleMatchNotice';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { getDocumentName } from '../../features/Documents/documentTypes';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTask } from '../../hooks/useTask';

export function CertificatePreview({ vehicle, document, extractedFields, onBack }) {
  const { t } = useTranslation();
  const { saveDocument, replaceSheet } = useSaveDocument();
  const task = useTask();
  const [pageIndex, setPageIndex] = useState(0);
  const name = getDocumentName(document);
  useAnnouncement(t('certificate.found', { name }));

  const handleSave = () => task.runTask(() => saveDocument({ ...document, vehicleId: vehicle.id }));
  const footer = (
    <>
      <ErrorNotice error={task.error} />
      <Button
        icon="lock-closed"
        label={t('documentForm.save')}
        isPending={task.isPending}
        onPress={handleSave}
      />
    </>
  );
  return (
    <Screen title={t('certificate.found', { name })} footer={footer}>
      <DiscardGuard onBack={onBack} />
      <PagePreview
        page={document.pages[pageIndex]}
        label={t('pages.label', { name, number: pageIndex + 1 })}
      >
        <PageStepper
          pageIndex={pageIndex}
          pageCount={document.pages.length}
          onChange={setPageIndex}
        />
      </PagePreview>
      <VehicleMatchNotice vehicle={vehicle} fields={extractedFields} />
      <DocumentDetails document={document} />
      {replaceSheet}
    </Screen>
  );
}
