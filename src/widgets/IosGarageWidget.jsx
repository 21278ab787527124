import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

// Babel serialises this function for the widget extension, where the imports above are globals. It
// can use no other outer variable, so its text, colours and link all arrive in `props`.
export const IosGarageWidget = (props, environment) => {
  'widget';
  // The widget gallery draws the widget before it has a timeline entry.
  if (!props.palettes) return <Image systemName="car.fill" size={40} />;

  const palette = props.palettes[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const symbolNames = {
    valid: 'checkmark.circle.fill',
    amber: 'clock.fill',
    urgent: 'exclamationmark.circle.fill',
    expired: 'xmark.circle.fill',
    missing: 'minus.circle.fill',
  };
  const styleText = (size, weight, color) => [font({ size, weight }), foregroundStyle(color)];

  const renderRow = (row) => {
    const badge = palette.badges[row.status];
    const plateModifiers = styleText(14, 'bold', row.plateTextColor).concat([
      lineLimit(1),
      minimumScaleFactor(0.6),
      frame({ width: 74, height: 24 }),
      background(row.plateFillColor),
      cornerRadius(4),
      padding({ all: 1.5 }),
      background(row.plateTextColor),
      cornerRadius(5),
    ]);
    return (
      <HStack key={row.plate} spacing={10}>
        <Text modifiers={plateModifiers}>{row.plate}</Text>
        <VStack alignment="leading" spacing={0}>
          <Text modifiers={styleText(11, 'medium', palette.textMuted)}>{row.paper}</Text>
          <Text modifiers={styleText(12, 'bold', palette.text)}>{row.expiry}</Text>
        </VStack>
        <Spacer />
        <HStack
          spacing={4}
          modifiers={[
            padding({ horizontal: 8, vertical: 4 }),
            background(badge.fill),
            cornerRadius(12),
          ]}
        >
          <Image systemName={symbolNames[row.status]} size={11} color={badge.text} />
          <Text modifiers={styleText(12, 'bold', badge.text)}>{row.badge}</Text>
        </HStack>
      </HStack>
    );
  };

  return (
    <VStack
      spacing={0}
      modifiers={[containerBackground(palette.surface, 'widget'), widgetURL(props.url)]}
    >
      <HStack>
        <Text modifiers={styleText(14, 'heavy', palette.accent)}>{props.title}</Text>
        <Spacer />
        <Text modifiers={styleText(12, 'medium', palette.textMuted)}>{props.overview}</Text>
      </HStack>
      <Spacer />
      {props.message ? (
        <Text modifiers={styleText(14, 'medium', palette.text)}>{props.message}</Text>
      ) : (
        <VStack spacing={6}>{props.rows.map(renderRow)}</VStack>
      )}
      <Spacer />
    </VStack>
  );
};
