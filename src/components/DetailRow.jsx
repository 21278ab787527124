import { AdaptiveRow } from './AdaptiveRow';
import { AppText } from './AppText';

export function DetailRow({ label, value }) {
  return (
    <AdaptiveRow className="py-3">
      <AppText color="textMuted">{label}</AppText>
      <AppText variant="bodyStrong" className="max-w-full shrink" selectable>
        {value}
      </AppText>
    </AdaptiveRow>
  );
}
