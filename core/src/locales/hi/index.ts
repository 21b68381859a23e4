import achievements from './achievements.json';
import allowances from './allowances.json';
import approvals from './approvals.json';
import auth from './auth.json';
import bills from './bills.json';
import cashouts from './cashouts.json';
import challenges from './challenges.json';
import common from './common.json';
import events from './events.json';
import familyLinks from './familyLinks.json';
import goals from './goals.json';
import history from './history.json';
import icons from './icons.json';
import leaderboard from './leaderboard.json';
import market from './market.json';
import members from './members.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import plan from './plan.json';
import refusals from './refusals.json';
import reports from './reports.json';
import savings from './savings.json';
import settings from './settings.json';
import sync from './sync.json';
import taskEditor from './taskEditor.json';
import tasks from './tasks.json';
import today from './today.json';
import transfers from './transfers.json';
import validation from './validation.json';

export const hi = {
  achievements,
  allowances,
  approvals,
  auth,
  bills,
  cashouts,
  challenges,
  common,
  events,
  familyLinks,
  goals,
  history,
  icons,
  leaderboard,
  market,
  members,
  navigation,
  notifications,
  plan,
  refusals,
  reports,
  savings,
  settings,
  sync,
  taskEditor,
  tasks,
  today,
  transfers,
  validation,
};
