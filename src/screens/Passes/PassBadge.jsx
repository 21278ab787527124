import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';

const BADGE_STATUSES = {
  active: 'valid',
  revoking: 'amber',
  expired: 'missing',
  revoked: 'expired',
};

export function PassBadge({ state }) {
  const { t } = useTranslation();
  return <Badge status={BADGE_STATUSES[state]} label={t(`passes.states.${state}`)} />;
}
