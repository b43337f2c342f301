import account from './account.json';
import auth from './auth.json';
import chart from './chart.json';
import common from './common.json';
import connect from './connect.json';
import dashboard from './dashboard.json';
import errors from './errors.json';
import feed from './feed.json';
import firm from './firm.json';
import history from './history.json';
import plans from './plans.json';
import problems from './problems.json';
import rules from './rules.json';
import settings from './settings.json';
import trade from './trade.json';

export const en = {
  account,
  auth,
  chart,
  common,
  connect,
  dashboard,
  errors,
  feed,
  firm,
  history,
  plans,
  problems,
  rules,
  settings,
  trade,
};
