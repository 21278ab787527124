import { createSelector } from '@reduxjs/toolkit';

import { compareStrings } from '../../utils/collections';
import { selectNow } from '../Clock/clockSlice';
import { selectPendingRequestIds } from '../Requests/pendingRequests';

const STATE_RANKS = { revoking: 0, active: 1, expired: 2, revoked: 2 };

export const getRevocationId = (pass) => `revoke-${pass.serverPassId}`;

export const hasPassEnded = (pass, now) => new Date(pass.expiresAt) <= now;

function getPassState(pass, pendingRequestIds, now) {
  if (hasPassEnded(pass, now)) return pass.revokedAt ? 'revoked' : 'expired';
  if (pendingRequestIds.includes(getRevocationId(pass))) return 'revoking';
  return pass.revokedAt ? 'revoked' : 'active';
}

/** Every pass with its `state`: open passes first, then the newest. */
export const selectPasses = createSelector(
  [(state) => state.records.passes, selectPendingRequestIds, selectNow],
  (passes, pendingRequestIds, now) =>
    passes
      .map((pass) => ({ ...pass, state: getPassState(pass, pendingRequestIds, now) }))
      .sort(
        (first, second) =>
          STATE_RANKS[first.state] - STATE_RANKS[second.state] ||
          compareStrings(second.createdAt, first.createdAt),
      ),
);

export const selectPassById = (state, passId) =>
  selectPasses(state).find(({ id }) => id === passId);

/** The key is in the fragment, which browsers and link previews do not send to any server. */
export const getPassLink = (viewerUrl, pass) => `${viewerUrl}#${pass.serverPassId}.${pass.key}`;

/** True while the link of a selected `pass` still opens. */
export const isPassOpen = (pass) => ['active', 'revoking'].includes(pass.state);
