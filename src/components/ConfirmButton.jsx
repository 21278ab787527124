import { useState } from 'react';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

/** A button for a destructive action, which it confirms in a `ConfirmSheet`. */
export function ConfirmButton({ label, ...sheetProps }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="danger" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && <ConfirmSheet {...sheetProps} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
