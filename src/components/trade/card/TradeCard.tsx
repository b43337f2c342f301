import { View } from 'react-native';
import { CARD, CardScale, type TemplateProps } from './canvas';
import { ChartTemplate } from './ChartTemplate';
import { SpotlightTemplate } from './SpotlightTemplate';
import { TicketTemplate } from './TicketTemplate';

export const TEMPLATE_NAMES = ['spotlight', 'chart', 'ticket'] as const;
export type TemplateName = (typeof TEMPLATE_NAMES)[number];

const TEMPLATES = { spotlight: SpotlightTemplate, chart: ChartTemplate, ticket: TicketTemplate };

export function TradeCard({
  template,
  width,
  ...content
}: TemplateProps & { template: TemplateName; width: number }) {
  const Template = TEMPLATES[template];
  const scale = width / CARD.width;
  return (
    <CardScale value={scale}>
      <View style={{ width, height: Math.round(CARD.height * scale) }}>
        <Template {...content} />
      </View>
    </CardScale>
  );
}
