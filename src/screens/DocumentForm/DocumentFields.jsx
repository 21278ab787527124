import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../components/form/DateField';
import { DocumentTypeField } from '../../components/form/DocumentTypeField';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { DOCUMENT_TYPES } from '../../features/Documents/documentTypes';
import { formatDate } from '../../utils/formatDates';

/** The form's `fields`. `analysis` holds what was read from the pages. */
export function DocumentFields({ form, analysis }) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control, name: 'fields' });
  const setValue = (name, value) => form.setValue(`fields.${name}`, value, { shouldDirty: true });

  const getFieldProps = (name) => ({
    form,
    name: `fields.${name}`,
    label: t(`fields.${name}`, { context: values.type }),
    suggestion: analysis.fields[name],
  });

  function renderOtherReading(name) {
    const otherDate = analysis.alternativeDates[name];
    if (!otherDate || values[name] !== analysis.fields[name]) return null;
    const action = {
      label: t('documentForm.useOtherDate', { date: formatDate(otherDate) }),
      onPress: () => setValue(name, otherDate),
    };
    return (
      <Notice icon="swap-horizontal" message={t('documentForm.ambiguousDate')} actions={[action]} />
    );
  }

  return (
    <>
      <DocumentTypeField {...getFieldProps('type')} types={DOCUMENT_TYPES} />
      {values.type === 'other' && (
        <>
          <TextField
            {...getFieldProps('title')}
            placeholder={t('documentForm.titlePlaceholder')}
            autoCapitalize="sentences"
          />
          <SwitchRow
            title={t('fields.isShownToOfficer')}
            isOn={values.isShownToOfficer}
            onChange={(isOn) => setValue('isShownToOfficer', isOn)}
          />
        </>
      )}
      <DateField {...getFieldProps('expiryDate')}>{renderOtherReading('expiryDate')}</DateField>
      {(values.type === 'insurance' || values.expiryTime !== '') && (
        <DateField
          {...getFieldProps('expiryTime')}
          mode="time"
          isOptional
          hint={t('documentForm.expiryTimeHint')}
        />
      )}
      <DateField {...getFieldProps('issueDate')} isOptional>
        {renderOtherReading('issueDate')}
      </DateField>
      <TextField
        {...getFieldProps('certificateNo')}
        placeholder={t('form.optional')}
        autoCapitalize="characters"
      />
    </>
  );
}
