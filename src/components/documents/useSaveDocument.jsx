import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { selectNow } from '../../features/Clock/clockSlice';
import { listReplaceableDocuments } from '../../features/Documents/currentDocuments';
import { selectVehicleDocuments } from '../../features/Documents/documentSelectors';
import { addDocument } from '../../features/Documents/documentThunks';
import { getDocumentName, getInlineDocumentName } from '../../features/Documents/documentTypes';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import { formatExpiry } from '../../utils/formatDates';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

function ReplaceSheet({ documents, newDocument, onAnswer }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('replace.title', { name: getInlineDocumentName(documents[0]) })}
      onClose={() => onAnswer(null)}
    >
      <AppText color="textMuted" className="pb-2">
        {t('replace.message', {
          count: documents.length,
          oldDate: formatExpiry(documents[0]),
          newDate: formatExpiry(newDocument),
        })}
      </AppText>
      <Button
        label={t('replace.confirm')}
        onPress={() => onAnswer(documents.map(({ id }) => id))}
      />
      <Button variant="secondary" label={t('replace.keepBoth')} onPress={() => onAnswer([])} />
    </Sheet>
  );
}

/**
 * Returns `saveDocument(values)`, which asks before replacing, saves and opens the vehicle, and the
 * `replaceSheet` to render. `renewedId` is the document whose Renew action started the flow.
 */
export function useSaveDocument(renewedId) {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const showSuccess = useSuccessToast();
  const [question, setQuestion] = useState(null);

  /** Resolves with the ids to archive, or with null if the user closes the sheet. */
  async function askForReplacedIds(values) {
    const state = store.getState();
    const documents = listReplaceableDocuments(
      selectVehicleDocuments(state, values.vehicleId),
      values,
      { now: selectNow(state), renewedId },
    );
    if (documents.length === 0) return [];

    const replacedIds = await new Promise((onAnswer) =>
      setQuestion({ documents, newDocument: values, onAnswer }),
    );
    setQuestion(null);
    return replacedIds;
  }

  // A shared file or a reminder can start this flow above another form, which must stay open.
  function openVehicle(vehicleId) {
    const earlierRoutes = navigation.getState().routes.slice(0, -1);
    const origin = earlierRoutes.findLast(({ name }) => name !== 'Document');
    if (origin.name === 'VehicleDetail') navigation.popTo('VehicleDetail', { vehicleId });
    else navigation.replace('VehicleDetail', { vehicleId });
  }

  async function saveDocument(values) {
    const replacedIds = await askForReplacedIds(values);
    if (!replacedIds) return;
    await store.dispatch(addDocument(values, replacedIds));
    showSuccess(t('documentForm.saved', { name: getDocumentName(values) }));
    openVehicle(values.vehicleId);
  }

  return { saveDocument, replaceSheet: question && <ReplaceSheet {...question} /> };
}
