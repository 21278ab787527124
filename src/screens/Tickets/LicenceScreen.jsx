import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { ConfirmButton } from '../../components/ConfirmButton';
import { DiscardGuard, SAVED_BACK_ACTION } from '../../components/DiscardGuard';
import { DateField } from '../../components/form/DateField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { selectNow } from '../../features/Clock/clockSlice';
import { selectIsOnline } from '../../features/Device/deviceSlice';
import { createLicenceSchema } from '../../features/Tickets/licenceSchema';
import { selectLicence } from '../../features/Tickets/ticketSelectors';
import { removeLicence, saveLicence } from '../../features/Tickets/ticketThunks';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import { useTask } from '../../hooks/useTask';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { createTextValues } from '../../utils/formSchemas';
import { LicenceDrawing } from './LicenceDrawing';
import { useTicketSiteAction } from './useTicketSiteAction';

const FIELD_NAMES = ['licenceNo', 'dob', 'controlNo', 'originalIssueDate'];
const BIRTH_DATE_PICKER_VALUE = '1990-01-01';

export function LicenceScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showSuccess = useSuccessToast();
  const licence = useSelector(selectLicence);
  const isOnline = useSelector(selectIsOnline);
  const siteAction = useTicketSiteAction();
  const task = useTask();
  const form = useValidatedForm(createLicenceSchema(useSelector(selectNow)), {
    defaultValues: createTextValues(licence ?? {}, FIELD_NAMES),
  });
  const getFieldProps = (name) => ({ form, name, label: t(`fields.${name}`) });

  async function handleSubmit(details, options) {
    await dispatch(saveLicence(details, options));
    navigation.dispatch(SAVED_BACK_ACTION);
  }

  async function handleRemove() {
    await dispatch(removeLicence());
    showSuccess(t('licence.removed'));
    navigation.dispatch(SAVED_BACK_ACTION);
  }

  const footer = (
    <SubmitButton
      form={form}
      task={task}
      label={t('licence.check')}
      progressLabel={t('licence.checking')}
      isDisabled={!isOnline}
      fallbackAction={siteAction}
      onSubmit={handleSubmit}
    />
  );
  return (
    <Screen title={t('licence.title')} footer={footer}>
      <DiscardGuard isDirty={form.formState.isDirty} />
      <OfflineNotice message={t('licence.offline')} />
      <TextField
        {...getFieldProps('licenceNo')}
        hint={t('licence.numberHint')}
        inputMode="numeric"
      />
      <DateField {...getFieldProps('dob')} pickerValue={BIRTH_DATE_PICKER_VALUE} />
      <Section title={t('licence.backTitle')}>
        <AppText variant="caption" color="textMuted">
          {t('licence.backMessage')}
        </AppText>
        <LicenceDrawing />
      </Section>
      <TextField
        {...getFieldProps('controlNo')}
        placeholder={t('form.optional')}
        inputMode="numeric"
      />
      <DateField {...getFieldProps('originalIssueDate')} isOptional />
      {licence && (
        <ConfirmButton
          label={t('licence.remove')}
          title={t('licence.removeTitle')}
          message={t('licence.removeMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={handleRemove}
        />
      )}
    </Screen>
  );
}
