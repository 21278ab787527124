import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/AdaptersContext';

const GOVERNMENT_TICKET_SITE_URL = 'https://trafficticketlookup.gov.jm';

/** The action that is offered when the server cannot use the ticket portal. */
export function useTicketSiteAction() {
  const { t } = useTranslation();
  const { links } = useAdapters();
  return { label: t('tickets.openSite'), onPress: () => links.openUrl(GOVERNMENT_TICKET_SITE_URL) };
}
