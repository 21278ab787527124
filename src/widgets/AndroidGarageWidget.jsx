import { FlexWidget, TextWidget } from 'react-native-android-widget';

import tokens from '../constants/tokens.json';
import { WIDGET_URL } from '../features/Widgets/widgetContent';

const STATUS_SYMBOLS = { valid: '✓', amber: '◷', urgent: '!', expired: '✕', missing: '–' };
const ROW_STYLE = { width: 'match_parent', flexDirection: 'row', alignItems: 'center' };

function styleText(variant, color) {
  const { fontFamily, fontSize } = tokens.typography[variant];
  return { fontFamily, fontSize, color };
}

function VehicleRow({ row, palette }) {
  const badge = palette.badges[row.status];
  return (
    <FlexWidget style={ROW_STYLE}>
      <TextWidget
        text={row.plate}
        maxLines={1}
        style={{
          ...styleText('plateSmall', row.plateTextColor),
          width: 80,
          paddingVertical: 2,
          textAlign: 'center',
          backgroundColor: row.plateFillColor,
          borderColor: row.plateTextColor,
          borderWidth: 1.5,
          borderRadius: 5,
        }}
      />
      <FlexWidget style={{ flex: 1, marginHorizontal: 10 }}>
        <TextWidget text={row.paper} maxLines={1} style={styleText('caption', palette.textMuted)} />
        <TextWidget text={row.expiry} maxLines={1} style={styleText('tab', palette.text)} />
      </FlexWidget>
      <TextWidget
        text={`${STATUS_SYMBOLS[row.status]} ${row.badge}`}
        style={{
          ...styleText('tab', badge.text),
          backgroundColor: badge.fill,
          borderRadius: 12,
          paddingHorizontal: 9,
          paddingVertical: 4,
        }}
      />
    </FlexWidget>
  );
}

export function AndroidGarageWidget({ content, palette }) {
  // The library draws the widget as one image, so a screen reader needs its text in one label.
  const rowLabels = content.rows.map(
    (row) => `${row.plate} ${row.badge} ${row.paper} ${row.expiry}`,
  );
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_URL }}
      accessibilityLabel={[content.title, content.message || content.overview, ...rowLabels].join(
        '. ',
      )}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-evenly',
        paddingHorizontal: 14,
        paddingVertical: 4,
        borderRadius: tokens.radius.card,
        backgroundColor: palette.surface,
      }}
    >
      <FlexWidget style={{ ...ROW_STYLE, justifyContent: 'space-between' }}>
        <TextWidget text={content.title} style={styleText('bodyStrong', palette.accent)} />
        <TextWidget text={content.overview} style={styleText('caption', palette.textMuted)} />
      </FlexWidget>
      {content.message ? (
        <TextWidget text={content.message} style={styleText('body', palette.text)} />
      ) : (
        content.rows.map((row) => <VehicleRow key={row.plate} row={row} palette={palette} />)
      )}
    </FlexWidget>
  );
}
