import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { NotificationBanner } from '../../components/NotificationBanner';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { Totals } from '../../components/Totals';
import { requestNotificationPermission } from '../../features/Device/requestNotificationPermission';
import { selectAreAlertsStale, selectTicketTotals } from '../../features/Tickets/ticketSelectors';
import { setAlertsOn } from '../../features/Tickets/ticketThunks';
import { useTask } from '../../hooks/useTask';
import { formatInstant } from '../../utils/formatDates';
import { formatJmd } from '../../utils/formatMoney';

function describeAlerts({ alertsOn, lastServerCheckAt }, t) {
  if (!alertsOn) return t('alerts.offHint');
  return lastServerCheckAt
    ? t('alerts.lastChecked', { time: formatInstant(lastServerCheckAt) })
    : t('alerts.notCheckedYet');
}

export function TicketSummary({ licence }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { outstandingJmd, pointCount } = useSelector(selectTicketTotals);
  const [isConsentOpen, setIsConsentOpen] = useState(false);
  const task = useTask();

  const disableAlerts = () => task.runTask(() => dispatch(setAlertsOn(false)));
  const enableAlerts = () =>
    task.runTask(async () => {
      setIsConsentOpen(false);
      await dispatch(setAlertsOn(true));
      await dispatch(requestNotificationPermission());
    });

  return (
    <Card className="gap-3 px-4 pb-1 pt-4">
      <Totals
        totals={[
          { value: formatJmd(outstandingJmd), label: t('tickets.outstandingTotal') },
          { value: pointCount, label: t('tickets.pointTotal') },
        ]}
      />
      <ErrorNotice error={task.error} />
      <View>
        <Divider />
        <SwitchRow
          title={t('alerts.title')}
          subtitle={describeAlerts(licence, t)}
          isOn={licence.alertsOn}
          onChange={(isOn) => (isOn ? setIsConsentOpen(true) : disableAlerts())}
        />
        {isConsentOpen && (
          <Sheet title={t('alerts.title')} onClose={() => setIsConsentOpen(false)}>
            <AppText color="textMuted">{t('alerts.storage')}</AppText>
            <AppText color="textMuted" className="pb-2">
              {t('alerts.delivery')}
            </AppText>
            <Button label={t('alerts.turnOn')} onPress={enableAlerts} />
          </Sheet>
        )}
      </View>
    </Card>
  );
}

export function TicketNotices({ licence }) {
  const { t } = useTranslation();
  const { unclearCount } = useSelector(selectTicketTotals);
  const areAlertsStale = useSelector(selectAreAlertsStale);
  return (
    <>
      {areAlertsStale && (
        <Notice tone="warning" title={t('alerts.staleTitle')} message={t('alerts.staleMessage')} />
      )}
      {licence.alertsOn && <NotificationBanner message={t('notifications.alertsOff')} />}
      {unclearCount > 0 && (
        <Notice tone="warning" message={t('tickets.unclear', { count: unclearCount })} />
      )}
    </>
  );
}
