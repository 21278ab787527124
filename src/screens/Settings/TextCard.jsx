import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';

export function TextCard({ title, text }) {
  return (
    <Card accessible tabIndex={0} className="gap-1 p-4">
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText color="textMuted">{text}</AppText>
    </Card>
  );
}
