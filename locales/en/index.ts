import ask from './ask.json';
import common from './common.json';
import components from './components.json';
import errors from './errors.json';
import essay from './essay.json';
import history from './history.json';
import home from './home.json';
import math from './math.json';
import offline from './offline.json';
import onboarding from './onboarding.json';
import papers from './papers.json';
import plans from './plans.json';
import practice from './practice.json';
import quests from './quests.json';
import reports from './reports.json';
import review from './review.json';
import scan from './scan.json';
import settings from './settings.json';
import solution from './solution.json';
import studyPlan from './studyPlan.json';
import tutor from './tutor.json';
import usage from './usage.json';
import visuals from './visuals.json';
import working from './working.json';

export const en = {
  ask,
  common,
  components,
  errors,
  essay,
  history,
  home,
  math,
  offline,
  onboarding,
  papers,
  plans,
  practice,
  quests,
  reports,
  review,
  scan,
  settings,
  solution,
  studyPlan,
  tutor,
  usage,
  visuals,
  working,
};
