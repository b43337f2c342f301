/** Where a firm stands on a hosted tool that holds the trading password. None is known to approve of one. */
type ToolStance = 'forbidden' | 'restricted' | 'unknown';

export interface Firm {
  name: string;
  tools: ToolStance;
  toolsSource: string | null;
}

export const FIRMS = {
  ftmo: { name: 'FTMO', tools: 'forbidden', toolsSource: 'https://ftmo.com/en/forbidden-trading-practices/' },
  fundednext: {
    name: 'FundedNext',
    tools: 'restricted',
    toolsSource: 'https://help.fundednext.com/en/articles/8020763-is-ea-allowed-in-fundednext',
  },
  the5ers: { name: 'The5ers', tools: 'forbidden', toolsSource: 'https://the5ers.com/terms-and-conditions/' },
  fundingpips: {
    name: 'FundingPips',
    tools: 'forbidden',
    toolsSource:
      'https://help.fundingpips.com/hc/en-us/articles/34505029138449-Trading-Conduct-and-Security-Standards',
  },
  e8: {
    name: 'E8',
    tools: 'restricted',
    toolsSource: 'https://help.e8markets.com/en/articles/6929927-policy-against-gambling',
  },
  alphacapital: {
    name: 'Alpha Capital',
    tools: 'restricted',
    toolsSource: 'https://help.alphacapitalgroup.uk/en/articles/6934236-can-i-use-an-expert-advisor-ea',
  },
  fxify: { name: 'FXIFY', tools: 'restricted', toolsSource: 'https://www.quantvps.com/prop-firms/fxify' },
  blueguardian: {
    name: 'Blue Guardian',
    tools: 'restricted',
    toolsSource:
      'https://help.blueguardian.com/en/articles/9661512-prohibited-trading-practices-account-policies',
  },
  goat: {
    name: 'Goat Funded Trader',
    tools: 'forbidden',
    toolsSource: 'https://help.goatfundedtrader.com/en/articles/10749630-can-i-use-expert-advisors-eas',
  },
  aquafunded: { name: 'AquaFunded', tools: 'unknown', toolsSource: null },
  fintokei: {
    name: 'Fintokei',
    tools: 'restricted',
    toolsSource: 'https://www.quantvps.com/prop-firms/fintokei',
  },
} as const satisfies Record<string, Firm>;

export type FirmId = keyof typeof FIRMS;

/** Trade requests a day. Each of these firms that states a figure states this one. */
export const DAILY_REQUEST_CAP = 2_000;
