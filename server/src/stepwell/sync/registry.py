from stepwell.accounts import actions as account_actions
from stepwell.papers import actions as paper_actions
from stepwell.practice import actions as practice_actions
from stepwell.questions import actions as question_actions
from stepwell.reports import actions as report_actions
from stepwell.review import actions as review_actions
from stepwell.study_plan import actions as study_plan_actions
from stepwell.sync.context import ActionHandlers

ACTION_HANDLERS: ActionHandlers = {
    **account_actions.ACTION_HANDLERS,
    **paper_actions.ACTION_HANDLERS,
    **practice_actions.ACTION_HANDLERS,
    **question_actions.ACTION_HANDLERS,
    **report_actions.ACTION_HANDLERS,
    **review_actions.ACTION_HANDLERS,
    **study_plan_actions.ACTION_HANDLERS,
}
