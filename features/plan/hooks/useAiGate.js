import { findRestriction } from '@saoek/engine/plans.js';
import { useState } from 'react';
import { ConsentSheet } from '../components/ConsentSheet';
import { UpgradeSheet } from '../components/UpgradeSheet';
import { useEntitlement } from './useEntitlement';

/**
 * Guards the metered function `name`. `runWhenAllowed(action)` calls `action`, after asking for consent if there is
 * none, or offers an upgrade if there is a `restriction`. The caller renders `sheet`.
 */
export function useAiGate(name) {
  const { entitlement } = useEntitlement();
  const [openSheet, setOpenSheet] = useState(null);
  const restriction = entitlement && findRestriction(entitlement, name);
  const closeSheet = () => setOpenSheet(null);

  function showUpgrade() {
    setOpenSheet({ type: 'upgrade', restriction });
  }

  function runWhenAllowed(action) {
    if (restriction) showUpgrade();
    else if (entitlement?.hasAiConsent) action();
    else setOpenSheet({ type: 'consent', action });
  }

  function continueAfterConsent() {
    closeSheet();
    openSheet.action();
  }

  const sheet =
    openSheet &&
    (openSheet.type === 'upgrade' ? (
      <UpgradeSheet name={name} restriction={openSheet.restriction} onClose={closeSheet} />
    ) : (
      <ConsentSheet onConsent={continueAfterConsent} onClose={closeSheet} />
    ));
  return { restriction, runWhenAllowed, showUpgrade, sheet };
}
